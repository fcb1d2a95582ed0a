-- Up Migration

-- Lets a device fetch only the patients that changed since it last asked.
ALTER TABLE patients ADD COLUMN updated_at timestamptz NOT NULL DEFAULT now();

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at = clock_timestamp();
  RETURN NEW;
END
$$;

CREATE TRIGGER patient_updated BEFORE UPDATE ON patients
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

CREATE INDEX patients_by_change ON patients (clinic_id, updated_at);
