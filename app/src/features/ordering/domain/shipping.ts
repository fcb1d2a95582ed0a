import {
  formatAddressLines,
  partialAddressSchema,
  type Address,
  type ShipDestination,
} from "@solewright/domain";
import type { Draft, DraftEdit, DraftPatient } from "../../../core/drafts";

type ShippingSource = Pick<Draft, "patient" | "wizard">;

function toComparisonKey(address: Address | null): string {
  return formatAddressLines(partialAddressSchema.cast(address ?? {})).join(
    "\n",
  );
}

/** Whether both print the same label, ignoring surplus whitespace. */
export function isSameAddress(
  left: Address | null,
  right: Address | null,
): boolean {
  return toComparisonKey(left) === toComparisonKey(right);
}

/** The address typed in this draft for `shipTo`, or else the saved one, or else a blank one. */
export function getShipAddress(
  { patient, wizard }: ShippingSource,
  shipTo: ShipDestination,
  clinicAddress: Address | undefined,
): Address {
  const savedAddress = shipTo === "clinic" ? clinicAddress : patient?.address;
  return (
    wizard.typedAddresses?.[shipTo] ??
    savedAddress ??
    partialAddressSchema.cast({
      recipient: shipTo === "patient" ? patient?.fullName : undefined,
      country: clinicAddress?.country,
    })
  );
}

/** An undefined `address` returns `shipTo` to its saved address. */
export function setTypedAddress(
  { wizard }: Draft,
  shipTo: ShipDestination,
  address: Address | undefined,
): Draft["wizard"] {
  return { typedAddresses: { ...wizard.typedAddresses, [shipTo]: address } };
}

/** Drops the previous patient's address, so that the order cannot ship to the wrong person. */
export function createPatientEdit(
  draft: Draft,
  patient: DraftPatient,
): DraftEdit {
  if (patient.id === draft.patient?.id) return { patient };
  return {
    patient,
    wizard: setTypedAddress(draft, "patient", undefined),
    fields:
      draft.fields.shipTo === "patient" ? { shipAddress: patient.address } : {},
  };
}
