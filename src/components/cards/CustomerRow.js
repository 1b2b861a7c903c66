import { formatPhone } from '@ponthuli/domain/phone.js';
import { useTranslation } from 'react-i18next';
import { getToday } from '../../utils/today';
import { Avatar, ListCard, ListRow } from '../common';

const STATUS_TONES = {
  overdue: 'error',
  dueToday: 'warning',
  joinRequested: 'gold',
  upToDate: 'success',
  noPassbook: 'neutral',
};

const getStatus = ({ nextDueDate, hasJoinRequest, passbookNumbers }) => {
  const today = getToday();
  if (nextDueDate !== null && nextDueDate <= today) {
    return nextDueDate < today ? 'overdue' : 'dueToday';
  }
  if (hasJoinRequest) {
    return 'joinRequested';
  }
  return passbookNumbers.length > 0 ? 'upToDate' : 'noPassbook';
};

/** customer is an item of GET /customers. Its phone is null after erasure. */
export const CustomerRow = ({ customer, onPress }) => {
  const { t } = useTranslation();
  const { name, phone, passbookNumbers } = customer;
  const status = getStatus(customer);
  const details = [
    phone && formatPhone(phone),
    passbookNumbers.length > 0 &&
      t('customers.passbookNumbers', { numbers: passbookNumbers.join(', ') }),
  ];

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        badge={{
          tone: STATUS_TONES[status],
          label: t(`customers.status.${status}`),
        }}
        onPress={onPress}
      />
    </ListCard>
  );
};
