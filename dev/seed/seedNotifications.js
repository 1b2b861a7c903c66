import { addDays } from '@ponthuli/domain/dates.js';
import { sendBroadcast } from '../../server/src/features/broadcasts/sendBroadcast.js';

const UNREAD_DAY_COUNT = 3;

// Passbooks are seeded one after another, but a list's order is the order of insertion.
const sortNotificationsByDate = async pool => {
  const { rows } = await pool.query(
    'SELECT id FROM notifications ORDER BY created_at::date, sort_key',
  );
  for (const { id } of rows) {
    await pool.query(
      'UPDATE notifications SET sort_key = DEFAULT WHERE id = $1',
      [id],
    );
  }
};

export const seedNotifications = async (context, { shops }) => {
  const { pool, clock } = context;
  await sortNotificationsByDate(pool);
  await pool.query(
    'UPDATE notifications SET read = true WHERE created_at < $1',
    [addDays(clock.getToday(), -UNREAD_DAY_COUNT)],
  );
  await sendBroadcast(context, shops[0].actors.owner, {
    title: 'New temple jewellery is here',
    body: 'Scheme members get half off the making charge this week. Do visit us with your family.',
  });
};
