import {
  countOverdueInstalments,
  isMatured,
} from '@ponthuli/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { describeInstalment } from '../../features/savings/describeInstalment';
import { isDueSoon } from '../../features/savings/membershipState';
import { getToday } from '../../utils/today';
import { Badge } from '../common';

const STATUS_TONES = {
  pending: 'warning',
  closed: 'neutral',
  rejected: 'error',
};

const describeActiveMembership = (t, membership, today) => {
  const date = membership.nextDueDate;
  const amount = describeInstalment(t, membership);
  if (date === null) {
    return { tone: 'warning', label: t('savings.due.awaitingVerification') };
  }
  if (date < today) {
    return {
      tone: 'error',
      label: t('savings.due.overdue', {
        count: countOverdueInstalments(membership, today),
      }),
    };
  }
  if (isDueSoon(membership)) {
    return {
      tone: 'warning',
      label: t(date === today ? 'savings.due.today' : 'savings.due.soon', {
        amount,
        date,
      }),
    };
  }
  if (membership.instalmentsPending > 0) {
    return { tone: 'warning', label: t('savings.due.pendingUntil', { date }) };
  }
  return { tone: 'success', label: t('savings.due.paidUntil', { date }) };
};

const describeMembership = (t, membership, today) => {
  const { status, maturityDate } = membership;
  if (status === 'active') {
    return describeActiveMembership(t, membership, today);
  }
  if (status === 'completed') {
    return {
      tone: 'success',
      label: t(
        isMatured(membership, getToday())
          ? 'savings.due.matured'
          : 'savings.due.matures',
        { date: maturityDate },
      ),
    };
  }
  return {
    tone: STATUS_TONES[status],
    label: t(`terms.membershipStatus.${status}`),
  };
};

/** Shows what is due on a membership, or its status if nothing can be. */
export const DueBadge = ({ membership }) => {
  const { t } = useTranslation();
  return <Badge {...describeMembership(t, membership, getToday())} />;
};
