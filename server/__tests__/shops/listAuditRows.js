/** Returns the shop's audit rows for action, oldest first. */
export const listAuditRows = async (server, shop, action) => {
  const { rows } = await server.context.pool.query(
    `SELECT actor_id AS "actorId", details FROM audit_events
     WHERE shop_id = $1 AND action = $2 ORDER BY id`,
    [shop.id, action],
  );
  return rows;
};
