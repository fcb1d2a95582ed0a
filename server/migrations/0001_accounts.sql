-- Up Migration

-- Records carry timestamps in this form, also when nested in JSON.
CREATE FUNCTION to_iso_timestamp(instant timestamptz) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

CREATE TYPE user_role AS ENUM ('clinician', 'patient', 'manufacturer');

CREATE TABLE clinics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  default_address jsonb NOT NULL
);

CREATE TABLE prescription_texts (
  id uuid PRIMARY KEY,
  clinic_id uuid NOT NULL REFERENCES clinics,
  position bigint GENERATED ALWAYS AS IDENTITY,
  text text NOT NULL
);
CREATE INDEX prescription_texts_by_clinic ON prescription_texts (clinic_id);

CREATE TABLE lab_profile (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL DEFAULT '',
  contact text NOT NULL DEFAULT '',
  note text NOT NULL DEFAULT ''
);
INSERT INTO lab_profile DEFAULT VALUES;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role user_role NOT NULL,
  -- Null after account deletion. The row stays because placed orders refer to it.
  email text UNIQUE,
  display_name text NOT NULL,
  clinic_id uuid REFERENCES clinics CHECK (clinic_id IS NULL OR role = 'clinician'),
  is_owner boolean NOT NULL DEFAULT false,
  consent_version integer,
  consented_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX users_by_clinic ON users (clinic_id);
CREATE INDEX users_in_lab ON users (role) WHERE role = 'manufacturer';
CREATE UNIQUE INDEX users_one_owner_per_team ON users (coalesce(clinic_id::text, 'lab'))
  WHERE is_owner;

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  -- Null for an invitation into the lab.
  clinic_id uuid REFERENCES clinics,
  -- Null for an invitation made on the command line.
  invited_by uuid REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX invitations_one_per_team ON invitations (email, coalesce(clinic_id::text, 'lab'));
