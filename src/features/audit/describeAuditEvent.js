import { formatPhone } from '@ponthuli/domain/phone.js';

/** Returns the i18next context that selects a variant of the action's sentence. */
const getSentenceVariant = details => {
  if (details.previousRate22k) {
    return 'corrected';
  }
  if (details.settlementType === 'refund') {
    return 'refund';
  }
  if (details.status === 'archived') {
    return 'archived';
  }
  if (
    details.grams ||
    details.gramsAccrued ||
    details.openingGrams ||
    details.previousOpeningGrams
  ) {
    return 'gold';
  }
  return ['dueDay', 'upiId'].find(field =>
    details.changedFields?.includes(field),
  );
};

const describePerson = (name, phone, t) =>
  name ?? (phone ? formatPhone(phone) : t('audit.deletedUser'));

export const describeAuditAction = (
  { action, details, passbookNumber, subjectName, staffPhone },
  t,
) => {
  const { mode, role, previousRole, instalment, minInstalment, months } =
    details;
  return t(`audit.actions.${action}`, {
    ...details,
    context: getSentenceVariant(details),
    passbookNumber,
    subject: describePerson(subjectName, staffPhone, t),
    mode: mode && t(`terms.paymentMode.${mode}`),
    role: role && t(`terms.role.${role}`),
    previousRole: previousRole && t(`terms.role.${previousRole}`),
    instalmentAmount:
      months &&
      t(instalment ? 'common.rupees' : 'common.fromRupees', {
        amount: instalment ?? minInstalment,
      }),
  });
};

export const describeAuditActor = (
  { action, actorId, actorName, staffPhone },
  t,
) =>
  actorId
    ? describePerson(
        actorName,
        action === 'staff.declined' ? staffPhone : null,
        t,
      )
    : t('audit.automatic');
