import { randomUUID } from "node:crypto";
import {
  GUIDED_SLOTS,
  type DraftMediaKind,
  type OrderDetail,
  type OrderFields,
} from "@solewright/domain";
import type { DraftPatient } from "../../../app/src/core/drafts";
import type { OutboxPhoto } from "../../../app/src/core/outbox";
import type { TestApp } from "./test-app";
import { downloadPhotoLabel, readPhotoLabel, writePhoto } from "./test-photos";

export type PhotoLabels = Partial<Record<DraftMediaKind, string>>;

const ADDRESS = {
  recipient: "Harbour Podiatry",
  line1: "1 Quay Street",
  city: "Galway",
  postcode: "H91 X2Y3",
  country: "IE",
};

export const COMPLETE_FIELDS: Partial<OrderFields> = {
  shoeSizeSystem: "EU",
  shoeSize: 42,
  shoeType: "athletic",
  concerns: ["heel_pain"],
  prescription: "Full length",
  products: [{ product: "insole", quantity: 1 }],
  shipTo: "clinic",
  shipAddress: ADDRESS,
};

export async function setUpClinic({ session }: TestApp): Promise<void> {
  if ((await session.api.getCurrentUser()).clinicId) return;
  await session.api.createClinic({
    name: ADDRESS.recipient,
    defaultAddress: ADDRESS,
  });
}

export function createNewPatient(fullName: string): DraftPatient {
  return {
    id: randomUUID(),
    isNew: true,
    fullName,
    dateOfBirth: "1980-03-01",
    phone: null,
    email: null,
    address: null,
  };
}

export async function listPatientNames(app: TestApp): Promise<string[]> {
  const { items } = await app.session.api.listPatients({});
  return items.map(({ fullName }) => fullName);
}

export async function takePhoto(
  app: TestApp,
  draftId: string,
  kind: DraftMediaKind,
  label: string = kind,
  reservation = app.session.drafts.reserveMedia(draftId, kind),
): Promise<boolean> {
  const mime = "image/jpeg";
  try {
    const bytes = await writePhoto(app, reservation.getPath(mime), label);
    return await reservation.attach({ mime, bytes, width: 16, height: 16 });
  } finally {
    await reservation.release();
  }
}

/** The labels of the photos that `createCompleteDraft` takes. */
export function getInitialLabels(patientName: string): PhotoLabels {
  return Object.fromEntries(
    GUIDED_SLOTS.map((slot) => [slot, `${patientName} ${slot}`]),
  );
}

export async function createCompleteDraft(
  app: TestApp,
  patient = createNewPatient("Ann"),
): Promise<string> {
  const draftId = app.session.drafts.createDraft({
    patient,
    fields: COMPLETE_FIELDS,
    step: "review",
  });
  const labels = getInitialLabels(patient.fullName);
  for (const slot of GUIDED_SLOTS)
    await takePhoto(app, draftId, slot, labels[slot]);
  return draftId;
}

export function recordPayment(
  app: TestApp,
  orderId: string,
  amountMinor: number,
): Promise<void> {
  return app.session.outbox.enqueuePayment(orderId, {
    id: randomUUID(),
    amountMinor,
    currency: "EUR",
    method: "card",
    paidOn: "2024-05-01",
    reference: null,
  });
}

export async function stagePhoto(
  app: TestApp,
  label: string,
): Promise<OutboxPhoto> {
  const photo = app.session.outbox.reservePhoto();
  await writePhoto(app, photo.path, label);
  return photo;
}

export async function addFollowUp(
  app: TestApp,
  orderId: string,
  note: string,
  photoLabels: readonly string[] = [],
): Promise<void> {
  const { outbox } = app.session;
  const photos = await Promise.all(
    photoLabels.map((label) => stagePhoto(app, label)),
  );
  const followUp = { id: randomUUID(), note, photos, retakeSlots: [] };
  try {
    await outbox.enqueueFollowUp(orderId, followUp);
  } finally {
    await outbox.releasePhotos(photos);
  }
}

export async function readDraftLabels(
  app: TestApp,
  draftId: string,
): Promise<PhotoLabels> {
  const labels: PhotoLabels = {};
  const media = app.session.drafts.getDraft(draftId)?.media ?? {};
  for (const { kind, path } of Object.values(media))
    labels[kind] = await readPhotoLabel(app, path);
  return labels;
}

export async function downloadOrderLabels(
  app: TestApp,
  order: OrderDetail,
): Promise<PhotoLabels> {
  const labels: PhotoLabels = {};
  for (const { id, kind } of order.media) {
    if (kind !== "followup") labels[kind] = await downloadPhotoLabel(app, id);
  }
  return labels;
}

/** Paths of the drafts, outbox items and photos that are still on the device. */
export function listUnsentFiles(app: TestApp): string[] {
  return [...app.device.blobs.keys()].filter((path) =>
    /\/(drafts|outbox)\//.test(path),
  );
}
