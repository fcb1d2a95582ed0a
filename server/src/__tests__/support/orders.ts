import { randomUUID } from "node:crypto";
import {
  GUIDED_SLOTS,
  type Order,
  type OrderDetail,
  type OrderStatus,
  type Patient,
} from "@solewright/domain";
import { ADDRESS, type Account } from "./accounts";
import { PHOTO } from "./files";

// Functions named create… and get… expect success and return the record.
// The others return the request, so that a test can check its outcome.

type Client = Pick<Account, "api" | "role">;

export const COMPLETE_FIELDS = {
  shoeSizeSystem: "EU",
  shoeSize: 39.5,
  shoeType: "athletic",
  concerns: ["heel_pain"],
  prescription: "Semi-rigid shell, 14 mm heel cup.",
  products: [{ product: "insole", quantity: 2 }],
  shipTo: "patient",
  shipAddress: ADDRESS,
};

export async function createPatientRecord(
  { api }: Client,
  fields = {},
): Promise<Patient> {
  const { body } = await api
    .put(`/patients/${randomUUID()}`)
    .send({ fullName: "Maya Okafor", ...fields })
    .expect(200);
  return body;
}

export async function getOwnPatient({ api }: Client): Promise<Patient> {
  const { body } = await api.get("/patients").expect(200);
  return body.items[0];
}

export async function getOrder(
  { api }: Client,
  orderId: string,
): Promise<OrderDetail> {
  const { body } = await api.get(`/orders/${orderId}`).expect(200);
  return body;
}

/** Has every field, and no photos. */
export async function createDraft(
  client: Client,
  fields: Partial<Order> = {},
): Promise<Order> {
  const getPatient =
    client.role === "patient" ? getOwnPatient : createPatientRecord;
  const patientId = fields.patientId ?? (await getPatient(client)).id;
  const { body } = await client.api
    .put(`/orders/${randomUUID()}`)
    .send({ ...COMPLETE_FIELDS, patientId, ...fields })
    .expect(200);
  return body;
}

export function uploadFile(
  { api }: Pick<Client, "api">,
  orderId: string,
  fields: Record<string, string | number> = {},
  content: Buffer = PHOTO,
) {
  return api
    .post(`/orders/${orderId}/media`)
    .field({ id: randomUUID(), kind: "shoe", mime: "image/jpg", ...fields })
    .attach("file", content, "Fuß 足.jpg");
}

export async function createCompleteDraft(
  client: Client,
  fields?: Partial<Order>,
) {
  const { id } = await createDraft(client, fields);
  await Promise.all(
    GUIDED_SLOTS.map((kind) => uploadFile(client, id, { kind }).expect(201)),
  );
  return getOrder(client, id);
}

export function moveOrder(
  { api }: Pick<Client, "api">,
  orderId: string,
  to: OrderStatus,
  input = {},
) {
  return api.post(`/orders/${orderId}/status`).send({ to, ...input });
}

export async function createPlacedOrder(
  client: Client,
  fields?: Partial<Order>,
): Promise<OrderDetail> {
  const { id } = await createCompleteDraft(client, fields);
  const { body } = await moveOrder(client, id, "submitted").expect(200);
  return body;
}

export async function createStagedPhoto(
  client: Client,
  orderId: string,
  fields = {},
) {
  const { body } = await uploadFile(client, orderId, {
    kind: "followup",
    ...fields,
  }).expect(201);
  return body;
}

export function sendFollowUp(
  { api }: Pick<Client, "api">,
  orderId: string,
  input = {},
) {
  return api
    .post(`/orders/${orderId}/follow-ups`)
    .send({ id: randomUUID(), note: "Black top cover, please.", ...input });
}

export function sendPayment(
  { api }: Pick<Client, "api">,
  orderId: string,
  input = {},
) {
  return api.post(`/orders/${orderId}/payments`).send({
    id: randomUUID(),
    amountMinor: 12000,
    currency: "EUR",
    method: "card",
    paidOn: "2025-03-01",
    ...input,
  });
}
