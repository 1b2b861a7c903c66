import { multiplyAmount } from '@ponthuli/domain/money.js';
import { countOverdueInstalments } from '@ponthuli/domain/schedule.js';
import { i18n } from '../../locales';
import { getToday } from '../../utils/today';

const getReminderKind = ({ status, nextDueDate }, today) => {
  if (status === 'completed') {
    return 'matured';
  }
  return nextDueDate < today ? 'overdue' : 'dueToday';
};

/** Returns the WhatsApp text for a due, overdue or matured membership, in its customer's locale. */
export const buildReminderMessage = (membership, shopName) => {
  const {
    holderName,
    schemeName,
    passbookNumber,
    nextDueDate,
    instalment,
    minInstalment,
  } = membership;
  const t = i18n.getFixedT(membership.customerLocale);
  const today = getToday();
  const instalmentCount = Math.max(
    1,
    countOverdueInstalments(membership, today),
  );
  const amountDue = t(instalment ? 'common.rupees' : 'dues.atLeastRupees', {
    amount: multiplyAmount(instalment ?? minInstalment, instalmentCount),
  });
  return t(`dues.reminder.${getReminderKind(membership, today)}`, {
    count: instalmentCount,
    holderName,
    schemeName,
    passbookNumber,
    nextDueDate,
    amountDue,
    shopName,
  });
};
