import { randomUUID } from "node:crypto";
import {
  GUIDED_SLOTS,
  type DraftInput,
  type DraftMediaKind,
  type Media,
  type Order,
  type Patient,
  type PatientFields,
} from "@solewright/domain";
import {
  uploadFile as uploadBlob,
  type Account,
} from "../../dev/backends/accounts";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { CLINIC_ADDRESS } from "./accounts";

const HOME_ADDRESS = {
  line1: "7 Seaview Terrace",
  city: "Howth",
  postcode: "D13 K2F5",
  country: "IE",
};

interface OrderOptions extends Partial<DraftInput> {
  readonly patientName?: string;
  readonly files?: Partial<Record<DraftMediaKind, Buffer>>;
}

export function addPatient(
  { api }: Account,
  fields: Partial<PatientFields> = {},
): Promise<Patient> {
  return api.savePatient(randomUUID(), {
    fullName: "Maya Okafor",
    dateOfBirth: "1984-03-12",
    phone: null,
    email: null,
    address: null,
    ...fields,
  });
}

export function uploadFile(
  account: Account,
  orderId: string,
  bytes: Buffer,
  fields: Parameters<typeof uploadBlob>[3],
): Promise<Media> {
  return uploadBlob(account, orderId, new Blob([Buffer.from(bytes)]), fields);
}

async function getOrderPatient(
  account: Account,
  fullName: string,
): Promise<Patient> {
  if (account.user.role !== "patient") return addPatient(account, { fullName });
  return (await account.api.listPatients({})).items[0];
}

/** Submits a complete order through the API. `files` adds or replaces file bytes by kind. */
export async function placeOrder(
  account: Account,
  {
    patientName = "Maya Okafor",
    patientId,
    files = {},
    ...fields
  }: OrderOptions = {},
): Promise<Order> {
  const { api, user } = account;
  const orderId = randomUUID();
  const shipping: Partial<DraftInput> =
    user.role === "patient"
      ? {
          shipTo: "patient",
          shipAddress: { ...HOME_ADDRESS, recipient: user.displayName },
        }
      : { shipTo: "clinic", shipAddress: CLINIC_ADDRESS };

  await api.saveDraft(orderId, {
    patientId: patientId ?? (await getOrderPatient(account, patientName)).id,
    shoeSizeSystem: "EU",
    shoeSize: 39.5,
    shoeType: "athletic",
    concerns: ["heel_pain"],
    prescription: "Semi-rigid shell, 14 mm heel cup, full length.",
    products: [{ product: "insole", quantity: 2 }],
    ...shipping,
    ...fields,
  });
  const kinds = new Set([
    ...GUIDED_SLOTS,
    ...(Object.keys(files) as DraftMediaKind[]),
  ]);
  await Promise.all(
    [...kinds].map(async (kind) =>
      uploadFile(
        account,
        orderId,
        files[kind] ?? (await renderSamplePhoto(kind)),
        { kind },
      ),
    ),
  );
  return api.changeStatus(orderId, { to: "submitted" });
}
