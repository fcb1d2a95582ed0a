-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE patients (
  id uuid PRIMARY KEY,
  -- Null for the record of a patient's own account.
  clinic_id uuid REFERENCES clinics,
  owner_user_id uuid NOT NULL REFERENCES users,
  full_name text NOT NULL,
  search_key text NOT NULL,
  -- Truncated, because a B-tree entry has a size limit.
  sort_key text COLLATE "C" GENERATED ALWAYS AS (left(search_key, 100)) STORED,
  date_of_birth date,
  phone text,
  email text,
  address jsonb
);
CREATE INDEX patients_by_clinic ON patients (clinic_id, sort_key, id);
CREATE UNIQUE INDEX patients_one_per_account ON patients (owner_user_id) WHERE clinic_id IS NULL;
CREATE INDEX patients_search ON patients USING gin (search_key gin_trgm_ops);

CREATE TYPE order_status AS ENUM
  ('draft', 'submitted', 'in_production', 'shipped', 'delivered', 'cancelled');

CREATE SEQUENCE order_numbers;

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  status order_status NOT NULL DEFAULT 'draft',
  number bigint CHECK ((number IS NULL) = (status = 'draft')),
  -- Lists page by order number. Drafts have none and sort after every placed order.
  draft_position bigint GENERATED ALWAYS AS IDENTITY (START WITH 1000000000000000),
  list_position bigint GENERATED ALWAYS AS (coalesce(number, draft_position)) STORED UNIQUE,
  revision integer NOT NULL DEFAULT 0,
  -- Null for a direct order.
  clinic_id uuid REFERENCES clinics,
  patient_id uuid NOT NULL REFERENCES patients,
  created_by uuid NOT NULL REFERENCES users,

  shoe_size_system text,
  shoe_size double precision,
  shoe_size_scale text,
  shoe_type text,
  concerns text[] NOT NULL DEFAULT '{}',
  concern_notes text NOT NULL DEFAULT '',
  weight_kg double precision,
  needed_by date,
  reference text,
  prescription text NOT NULL DEFAULT '',
  products jsonb NOT NULL DEFAULT '[]',
  ship_to text,
  ship_address jsonb,

  -- Copied at submit, so that editing a patient or clinic changes no placed order.
  patient_name text,
  patient_date_of_birth date,
  clinic_name text,
  orderer_search_key text,
  lab_search_key text,

  carrier text,
  tracking_number text,
  cancellation_reason text,

  -- Derived from the follow-ups, so that lists and counts read this table alone.
  unread_by_lab boolean NOT NULL DEFAULT false,
  unread_by_orderer boolean NOT NULL DEFAULT false,
  retake_slots text[] NOT NULL DEFAULT '{}',

  created_at timestamptz NOT NULL,
  submitted_at timestamptz,
  updated_at timestamptz NOT NULL
);

CREATE INDEX orders_by_status ON orders (status, list_position);
CREATE INDEX orders_unread_by_lab ON orders (list_position) WHERE unread_by_lab;
CREATE INDEX orders_lab_search ON orders USING gin (lab_search_key gin_trgm_ops)
  WHERE lab_search_key IS NOT NULL;

CREATE INDEX orders_by_clinic ON orders (clinic_id, list_position);
CREATE INDEX orders_by_clinic_status ON orders (clinic_id, status, list_position);
CREATE INDEX orders_unread_by_clinic ON orders (clinic_id, list_position) WHERE unread_by_orderer;
CREATE INDEX orders_orderer_search ON orders USING gin (orderer_search_key gin_trgm_ops)
  WHERE orderer_search_key IS NOT NULL;

CREATE INDEX orders_by_patient ON orders (patient_id, list_position);
CREATE INDEX orders_direct ON orders (created_by, list_position) WHERE clinic_id IS NULL;
CREATE INDEX orders_drafts ON orders (created_by) WHERE status = 'draft';

-- The access rule for an order and everything that belongs to it. The planner
-- inlines the call and drops the branches of other roles, so indexes apply.
-- Two null clinic ids never match, because NULL = NULL is not true.
CREATE FUNCTION can_see_order(o orders, actor_id uuid, actor_role user_role, actor_clinic_id uuid)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT (o.status <> 'draft' OR o.created_by = actor_id)
    AND (
      actor_role = 'manufacturer'
      OR (actor_role = 'clinician' AND o.clinic_id = actor_clinic_id)
      OR (actor_role = 'patient' AND o.clinic_id IS NULL AND o.created_by = actor_id)
    )
$$;
