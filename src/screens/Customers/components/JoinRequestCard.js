import { formatPhone } from '@ponthuli/domain/phone.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/common';
import { MembershipActions } from './MembershipActions';
import { MembershipCard } from './MembershipCard';

/** A pending item of GET /memberships. customerPhone is null after erasure. */
export const JoinRequestCard = ({ membership }) => {
  const { t } = useTranslation();
  return (
    <MembershipCard membership={membership}>
      {membership.customerPhone && (
        <DetailRow
          label={t('common.mobileNumber')}
          value={formatPhone(membership.customerPhone)}
        />
      )}
      <MembershipActions membership={membership} />
    </MembershipCard>
  );
};
