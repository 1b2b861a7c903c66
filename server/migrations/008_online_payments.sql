-- Up Migration

-- Set by the first success of the payment's order. Later events for that order are ignored,
-- so a repeated success cannot credit a payment that the shop has since refunded.
ALTER TABLE payments ADD COLUMN order_succeeded_at timestamptz;

CREATE INDEX payments_unsettled_index ON payments (sort_key)
  WHERE mode = 'online' AND status = 'pending' AND order_succeeded_at IS NULL;
