-- Up Migration

-- With pro_expires_at, the bounds of the user's current or last unbroken subscription.
ALTER TABLE users ADD COLUMN pro_started_at timestamptz(3);

-- A purchase outlives its account, so that a revocation still holds when a new account restores it.
CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
  store_purchase_id text NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  replaced_at timestamptz(3),
  UNIQUE (store, store_purchase_id)
);
CREATE INDEX ON purchases (user_id);

-- issued_at is the time at which the store stated ends_at.
CREATE TABLE purchase_periods (
  purchase_id uuid NOT NULL REFERENCES purchases ON DELETE CASCADE,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  issued_at timestamptz(3) NOT NULL,
  PRIMARY KEY (purchase_id, starts_at)
);
