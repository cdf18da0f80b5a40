-- Up Migration
CREATE TABLE usage_totals (
  period_start date NOT NULL,
  counter_key text NOT NULL,
  total bigint NOT NULL CHECK (total >= 0),
  PRIMARY KEY (period_start, counter_key)
);

-- Down Migration
DROP TABLE usage_totals;
