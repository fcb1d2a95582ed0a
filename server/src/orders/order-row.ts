import { formatOrderNumber, type Order } from "@solewright/domain";

/** An order as selected, with its number still an integer. */
export type OrderRow<Shape extends Order = Order> = Omit<Shape, "number"> & {
  readonly number: number | null;
};

/** Whether the side of the actor, whose role is $2, has a follow-up to read. */
export const IS_UNREAD =
  "CASE WHEN $2::user_role = 'manufacturer' THEN o.unread_by_lab ELSE o.unread_by_orderer END";

/** A draft shows the current patient and clinic; a placed order, the copies made at submit. */
export const ORDER_COLUMNS = `
  o.id, o.number, o.status, o.revision,
  CASE WHEN o.clinic_id IS NULL THEN 'direct' ELSE 'clinic' END AS channel,
  o.clinic_id AS "clinicId",
  CASE WHEN o.status = 'draft' THEN (SELECT name FROM clinics WHERE id = o.clinic_id)
       ELSE o.clinic_name END AS "clinicName",
  o.patient_id AS "patientId",
  CASE WHEN o.status = 'draft' THEN (SELECT full_name FROM patients WHERE id = o.patient_id)
       ELSE o.patient_name END AS "patientName",
  CASE WHEN o.status = 'draft' THEN (SELECT date_of_birth FROM patients WHERE id = o.patient_id)
       ELSE o.patient_date_of_birth END AS "patientDateOfBirth",
  o.created_by AS "createdBy",
  (SELECT display_name FROM users WHERE id = o.created_by) AS "createdByName",
  o.shoe_size_system AS "shoeSizeSystem",
  o.shoe_size AS "shoeSize",
  o.shoe_size_scale AS "shoeSizeScale",
  o.shoe_type AS "shoeType",
  o.concerns,
  o.concern_notes AS "concernNotes",
  o.weight_kg AS "weightKg",
  o.needed_by AS "neededBy",
  o.reference, o.prescription, o.products,
  o.ship_to AS "shipTo",
  o.ship_address AS "shipAddress",
  (SELECT id FROM media WHERE order_id = o.id AND kind = 'pressure_scan') AS "pressureScanId",
  o.carrier,
  o.tracking_number AS "trackingNumber",
  o.cancellation_reason AS "cancellationReason",
  ${IS_UNREAD} AS "hasUnreadFollowUp",
  o.retake_slots AS "retakeSlots",
  to_iso_timestamp(o.created_at) AS "createdAt",
  to_iso_timestamp(o.submitted_at) AS "submittedAt",
  to_iso_timestamp(o.updated_at) AS "updatedAt"`;

export function toOrderNumber(sequenceNumber: number | null): string | null {
  return sequenceNumber === null ? null : formatOrderNumber(sequenceNumber);
}
