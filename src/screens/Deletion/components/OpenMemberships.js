import { useTranslation } from 'react-i18next';
import {
  AppText,
  Caption,
  Card,
  Column,
  DetailRow,
  Notice,
  SectionHeading,
} from '../../../components/common';

export const OpenMemberships = ({ memberships }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('deletion.openPassbooks')}</SectionHeading>
      <Notice tone="warning" message={t('deletion.openPassbooksWarning')} />
      {memberships.map(membership => (
        <Card key={membership.id}>
          <Column>
            <AppText variant="label">{membership.schemeName}</AppText>
            <Caption>
              {t('common.nameWithPassbook', {
                name: membership.shopName,
                passbookNumber: membership.passbookNumber,
              })}
            </Caption>
          </Column>
          <Column gap="xs">
            <DetailRow
              label={t('savings.paid')}
              value={t('common.rupees', { amount: membership.paidTotal })}
            />
            {membership.type === 'goldWeight' && (
              <DetailRow
                label={t('savings.gold')}
                value={t('common.grams', { grams: membership.gramsAccrued })}
              />
            )}
          </Column>
        </Card>
      ))}
    </>
  );
};
