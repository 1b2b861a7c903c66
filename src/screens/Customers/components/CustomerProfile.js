import { formatRupees, sumDecimals } from '@ponthuli/domain/money.js';
import { formatPhone } from '@ponthuli/domain/phone.js';
import { FUNDED_STATUSES } from '@ponthuli/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Caption,
  Card,
  Column,
  DetailRow,
  Divider,
  Notice,
  Row,
} from '../../../components/common';
import { colors } from '../../../constants';
import { ContactButtons } from './ContactButtons';

export const CustomerProfile = ({
  customer: { name, phone, address, memberships },
}) => {
  const { t } = useTranslation();
  const fundedMemberships = memberships.filter(({ status }) =>
    FUNDED_STATUSES.includes(status),
  );
  const sumField = field =>
    sumDecimals(fundedMemberships.map(membership => membership[field]));
  const grams = sumField('gramsAccrued');

  return (
    <Card>
      <Row>
        <Avatar name={name} size={56} />
        <Column fill>
          <AppText variant="heading">{name}</AppText>
          {address && <AppText color={colors.textSecondary}>{address}</AppText>}
        </Column>
      </Row>
      {phone ? (
        <Row gap="sm">
          <Column fill>
            <Caption>{t('common.mobileNumber')}</Caption>
            <AppText variant="heading">{formatPhone(phone)}</AppText>
          </Column>
          <ContactButtons name={name} phone={phone} />
        </Row>
      ) : (
        <Notice message={t('customers.erased')} />
      )}
      {fundedMemberships.length > 0 && (
        <>
          <Divider />
          <DetailRow
            label={t('savings.totalSaved')}
            value={formatRupees(sumField('paidTotal'))}
          />
          {grams > 0 && (
            <DetailRow
              label={t('savings.gold')}
              value={t('common.grams', { grams })}
            />
          )}
        </>
      )}
    </Card>
  );
};
