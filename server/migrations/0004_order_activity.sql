-- Up Migration

-- Rows of these tables are inserted while their order is locked, so `position`
-- gives their true sequence even when the clocks of two processes differ.

CREATE TABLE status_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  position bigint GENERATED ALWAYS AS IDENTITY,
  from_status order_status NOT NULL,
  to_status order_status NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  by_role user_role NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, from_status)
);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  position bigint GENERATED ALWAYS AS IDENTITY,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  currency text NOT NULL,
  method text NOT NULL,
  paid_on date NOT NULL,
  reference text,
  recorded_by uuid NOT NULL REFERENCES users,
  recorded_by_role user_role NOT NULL,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  voided_by uuid REFERENCES users,
  void_reason text
);
CREATE INDEX payments_by_order ON payments (order_id);

CREATE TABLE follow_ups (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  position bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL REFERENCES users,
  author_role user_role NOT NULL,
  note text NOT NULL,
  retake_slots text[] NOT NULL DEFAULT '{}',
  -- Whether the other side (lab or orderer) has opened it.
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- A deleted follow-up stays as a tombstone, so that a late resend cannot restore it.
  deleted_at timestamptz
);
CREATE INDEX follow_ups_by_order ON follow_ups (order_id);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  revision integer NOT NULL DEFAULT 0,
  storage_key text NOT NULL,
  mime text NOT NULL,
  width integer,
  height integer,
  bytes integer NOT NULL,
  follow_up_id uuid REFERENCES follow_ups,
  follow_up_index integer,
  -- A follow-up photo is staged until its follow-up arrives. Only its uploader sees it.
  is_staged boolean GENERATED ALWAYS AS (kind = 'followup' AND follow_up_id IS NULL) STORED,
  replaces_slot text,
  uploaded_by uuid NOT NULL REFERENCES users,
  taken_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX media_by_order ON media (order_id);
CREATE UNIQUE INDEX media_one_per_slot ON media (order_id, kind) WHERE kind <> 'followup';
CREATE INDEX media_staged ON media (created_at) WHERE is_staged;

-- The clean-up job deletes these files and no others. Deleting "files with no
-- row" would destroy photos after a database restore.
CREATE TABLE garbage_files (
  storage_key text PRIMARY KEY,
  discarded_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION record_garbage_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO garbage_files (storage_key) VALUES (OLD.storage_key);
  RETURN NULL;
END
$$;

CREATE TRIGGER media_deleted AFTER DELETE ON media
  FOR EACH ROW EXECUTE FUNCTION record_garbage_file();
