import { createTextSchema, idSchema } from '@ponthuli/domain/schemas/fields.js';
import { z } from 'zod';
import { queryRows } from '../../db/query.js';
import { createQueryValues } from '../../db/queryValues.js';
import { buildKeyLookup, joinConditions } from '../../db/sqlFragments.js';
import { buildPage, createPageSchema } from '../../pagination.js';
import {
  buildCustomerSearchQuery,
  searchPageSchema,
} from '../search/searchQueries.js';
import { CUSTOMER_COLUMNS } from './customerQueries.js';

const SORT_NAME = 'lower(c.name COLLATE "C")';

const SUMMARY_JOINS = `
  CROSS JOIN LATERAL ${buildKeyLookup('users', 'id = c.user_id')} u
  CROSS JOIN LATERAL (
    SELECT coalesce(array_agg(passbook_number ORDER BY sort_key), '{}') AS passbook_numbers,
      min(next_due_date) AS next_due_date,
      coalesce(bool_or(status = 'pending'), false) AS has_join_request
    FROM ${buildKeyLookup('memberships', 'customer_id = c.user_id')} m
    WHERE shop_id = c.shop_id AND status IN ('pending', 'active', 'completed')
  ) summary`;

const namePageSchema = createPageSchema(
  z.tuple([createTextSchema(1000), idSchema]),
);

export const getCustomerPageSchema = ({ search }) =>
  search ? searchPageSchema : namePageSchema;

const listCustomersByName = (db, { shopId, cursor, limit }) => {
  const { values, addValue } = createQueryValues();
  const condition = joinConditions([
    `c.shop_id = ${addValue(shopId)}`,
    cursor &&
      `(${SORT_NAME}, c.user_id) > (${cursor.map(addValue).join(', ')})`,
  ]);
  return queryRows(
    db,
    `SELECT ${CUSTOMER_COLUMNS}, summary.*, json_build_array(${SORT_NAME}, c.user_id) AS cursor
     FROM (
       SELECT * FROM shop_customers c WHERE ${condition}
       ORDER BY ${SORT_NAME}, c.user_id LIMIT ${addValue(limit + 1)}
     ) c ${SUMMARY_JOINS}
     ORDER BY ${SORT_NAME}, c.user_id`,
    values,
  );
};

const searchCustomers = (db, page) => {
  const { values, addValue } = createQueryValues();
  return queryRows(
    db,
    `SELECT ${CUSTOMER_COLUMNS}, summary.*, matches.cursor
     FROM (${buildCustomerSearchQuery(addValue, page)}) matches
     JOIN LATERAL ${buildKeyLookup('shop_customers', 'user_id = matches.id')} c
       ON c.shop_id = ${addValue(page.shopId)}
     ${SUMMARY_JOINS}
     ORDER BY matches.position`,
    values,
  );
};

export const listCustomers = async (db, page) => {
  const listRows = page.search ? searchCustomers : listCustomersByName;
  return buildPage(await listRows(db, page), page.limit);
};
