/** A unique constraint on bills.payment_id excludes a second bill. */
export const BILL_QUERY = `
  SELECT format('paymentId=%s is %s and has %s, expected %s', id, status, actual, expected) AS message
  FROM (
    SELECT p.id, p.status,
      CASE WHEN b.id IS NULL THEN 'no bill'
        WHEN b.cancelled_at IS NULL THEN 'a valid bill'
        ELSE 'a cancelled bill' END AS actual,
      CASE p.status WHEN 'verified' THEN 'a valid bill'
        WHEN 'reversed' THEN 'a cancelled bill'
        ELSE 'no bill' END AS expected
    FROM payments p LEFT JOIN bills b ON b.payment_id = p.id
  ) payment
  WHERE actual <> expected`;

const GAP_QUERY = `
  SELECT format('shopId=%s, year=%s has no bill with sequence %s to %s',
    shop_id, year, previous_sequence + 1, sequence - 1) AS message
  FROM (
    SELECT shop_id, year, sequence,
      lag(sequence, 1, 0) OVER (PARTITION BY shop_id, year ORDER BY sequence) AS previous_sequence
    FROM bills
  ) bill
  WHERE sequence <> previous_sequence + 1`;

// With a wrong counter, the next bill would leave a gap or repeat a number.
const COUNTER_QUERY = `
  SELECT format('shopId=%s, year=%s has bill counter %s, expected %s',
    shop_id, year, coalesce(counter.last_sequence, 0), coalesce(issued.last_sequence, 0)) AS message
  FROM bill_counters counter FULL JOIN (
    SELECT shop_id, year, max(sequence) AS last_sequence FROM bills GROUP BY shop_id, year
  ) issued USING (shop_id, year)
  WHERE coalesce(counter.last_sequence, 0) <> coalesce(issued.last_sequence, 0)`;

export const BILL_SEQUENCE_QUERIES = [GAP_QUERY, COUNTER_QUERY];
