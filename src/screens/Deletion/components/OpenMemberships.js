import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  DetailRow,
  Notice,
} from '../../../components/common';
import { colors } from '../../../constants';

export const OpenMemberships = ({ memberships }) => {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('deletion.openPassbooks')}
      </AppText>
      <Notice tone="warning" message={t('deletion.openPassbooksWarning')} />
      {memberships.map(membership => (
        <Card key={membership.id}>
          <Column>
            <AppText variant="label">{membership.schemeName}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('common.nameWithPassbook', {
                name: membership.shopName,
                passbookNumber: membership.passbookNumber,
              })}
            </AppText>
          </Column>
          <Column gap="xs">
            <DetailRow
              label={t('deletion.paidTotal')}
              value={t('common.rupees', { amount: membership.paidTotal })}
            />
            {membership.type === 'goldWeight' && (
              <DetailRow
                label={t('deletion.gold')}
                value={t('common.grams', { grams: membership.gramsAccrued })}
              />
            )}
          </Column>
        </Card>
      ))}
    </>
  );
};
