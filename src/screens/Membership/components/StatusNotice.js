import { isMatured } from '@ponthuli/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common';
import {
  canPayFromApp,
  isDueSoon,
} from '../../../features/savings/membershipState';
import { getToday } from '../../../utils/today';

const describeJoinRequest = (t, { status, rejectReason }) =>
  status === 'pending'
    ? {
        tone: 'warning',
        icon: 'clock-outline',
        message: t('savings.pendingNotice'),
      }
    : {
        tone: 'error',
        message: [t('savings.rejectedNotice'), rejectReason]
          .filter(Boolean)
          .join('\n'),
      };

const describeCustomerStep = (t, membership) => {
  if (isMatured(membership, getToday())) {
    return {
      tone: 'gold',
      icon: 'gift-outline',
      message: t('savings.maturedNotice'),
    };
  }
  if (isDueSoon(membership) && !canPayFromApp(membership, membership.shop)) {
    return {
      icon: 'storefront-outline',
      message: t('savings.payAtShopNotice'),
    };
  }
  return null;
};

/** Explains what happens next, if that step is not a button on the screen. */
export const StatusNotice = ({ membership, isStaffView }) => {
  const { t } = useTranslation();
  if (membership.startDate === null) {
    return <Notice {...describeJoinRequest(t, membership)} />;
  }
  const notice = !isStaffView && describeCustomerStep(t, membership);
  return notice && <Notice {...notice} />;
};
