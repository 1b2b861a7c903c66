/**
 * Returns the SQL condition of each dueStatus, on memberships aliased as m.
 * todayPlaceholder is the placeholder of today's date, such as "$2".
 */
export const buildDueConditions = todayPlaceholder => ({
  dueToday: `m.next_due_date = ${todayPlaceholder}`,
  overdue: `m.next_due_date < ${todayPlaceholder}`,
  matured: `m.status = 'completed' AND m.maturity_date <= ${todayPlaceholder}`,
});
