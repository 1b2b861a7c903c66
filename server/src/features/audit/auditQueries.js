import { queryRows } from '../../db/query.js';

/**
 * Appends events, each { action, entityId, details? }, to the log of actor.shopId.
 * action is "<entity>.<pastTenseVerb>". details holds ids and figures only: the
 * table is append-only, so a name or free text in it could never be erased.
 */
export const insertAuditEvents = (client, { clock }, actor, events) =>
  queryRows(
    client,
    `INSERT INTO audit_events (shop_id, actor_id, created_at, action, entity_id, details)
     SELECT $1, $2, $3, action, "entityId", coalesce(details, '{}')
     FROM jsonb_to_recordset($4) AS event (action text, "entityId" uuid, details jsonb)`,
    [actor.shopId, actor.userId, clock.getNow(), JSON.stringify(events)],
  );

export const insertAuditEvent = (client, context, actor, event) =>
  insertAuditEvents(client, context, actor, [event]);
