import { createTextSchema, idSchema } from '@ponthuli/domain/schemas/fields.js';
import { z } from 'zod';
import { buildKeyLookup, joinConditions } from '../../db/sqlFragments.js';
import { createPageSchema } from '../../pagination.js';

const MAX_CODE_POINT = 0x10ffff;
const MIN_ID = '00000000-0000-0000-0000-000000000000';
const FIRST_PAGE_CURSOR = ['', MIN_ID, MIN_ID];

export const searchPageSchema = createPageSchema(
  z.tuple([createTextSchema(1000), idSchema, idSchema]),
);

/**
 * Builds a subquery for one page of matches, with the columns id, position and cursor.
 * A result with several matching terms appears once, at the first of them.
 *
 * @param page.search The result of parseSearch.
 * @param target.resultQuery Selects the `id` of each result that the search_terms row t finds.
 * @param target.termCondition True if the search_terms row `earlier` also belongs to `result`.
 */
const buildSearchQuery = (addValue, page, target) => {
  const { termPrefixes, wordPatterns } = page.search;
  const prefixes = `${addValue(termPrefixes)}::text[]`;
  const patterns = `${addValue(wordPatterns)}::text[]`;
  const rowLimit = addValue(page.limit + 1);
  const [lastTerm, lastSourceId, lastId] = (
    page.cursor ?? FIRST_PAGE_CURSOR
  ).map(addValue);
  const buildWordCondition = term =>
    `(${term} LIKE ALL(${patterns}) OR ${term} LIKE 'phone%')`;

  return `
    SELECT id, row_number() OVER (ORDER BY term, source_id, id) AS position,
      json_build_array(term, source_id, id) AS cursor
    FROM unnest(${prefixes}) prefix, LATERAL (
      SELECT t.term, t.source_id, result.id
      FROM search_terms t, LATERAL (${target.resultQuery}) result
      WHERE t.shop_id = ${addValue(page.shopId)}
        AND t.term >= greatest(prefix COLLATE "C", ${lastTerm})
        AND t.term < prefix || chr(${MAX_CODE_POINT})
        AND ${buildWordCondition('t.term')}
        AND (t.term <> ${lastTerm} OR (t.source_id, result.id) > (${lastSourceId}, ${lastId}))
        AND NOT EXISTS (
          SELECT FROM ${buildKeyLookup('search_terms', 'customer_id = t.customer_id')} earlier
          WHERE earlier.shop_id = t.shop_id AND ${target.termCondition}
            AND earlier.term ^@ ANY(${prefixes}) AND ${buildWordCondition('earlier.term')}
            AND (earlier.term, earlier.source_id) < (t.term, t.source_id))
      -- The index's own order, so that the scan stops after one page in any plan.
      ORDER BY t.term, t.source_id FETCH FIRST ${rowLimit} ROWS WITH TIES
    ) matches
    ORDER BY term, source_id, id LIMIT ${rowLimit}`;
};

/** Matches a customer by their name or phone, or by any of their memberships. */
export const buildCustomerSearchQuery = (addValue, page) =>
  buildSearchQuery(addValue, page, {
    resultQuery: 'SELECT t.customer_id AS id',
    termCondition: 'true',
  });

/**
 * Matches a membership m that meets condition by its holder, passbook number or customer.
 * If isSelective, few memberships meet condition, and a hash of their customers rejects most
 * terms without a lookup. IS TRUE stops the planner from turning that filter into a join.
 */
export const buildMembershipSearchQuery = (
  addValue,
  page,
  { condition, isSelective },
) => {
  const resultCondition = joinConditions([
    't.source_id IN (m.id, m.customer_id)',
    condition,
    isSelective &&
      `(t.customer_id IN (SELECT customer_id FROM memberships m WHERE ${condition})) IS TRUE`,
  ]);
  return buildSearchQuery(addValue, page, {
    resultQuery: `SELECT m.id FROM ${buildKeyLookup('memberships', 'customer_id = t.customer_id')} m
      WHERE ${resultCondition}`,
    termCondition: 'earlier.source_id IN (result.id, t.customer_id)',
  });
};
