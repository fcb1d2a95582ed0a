import { GUIDED_SLOTS, type DraftMediaKind } from "@solewright/domain";
import { uploadFile } from "../backends/accounts";
import type { SamplePhotoOptions } from "../dev-server-address";
import type { SampleOrder } from "./sample-order";
import type { SeedContext } from "./seed-context";

export interface SamplePhoto extends SamplePhotoOptions {
  readonly kind: DraftMediaKind;
}

export function listSamplePhotos({
  photoVariant,
  blurredSlot,
  extraKinds = [],
}: SampleOrder): SamplePhoto[] {
  return [...GUIDED_SLOTS, ...extraKinds].map((kind) => ({
    kind,
    variant: photoVariant,
    isBlurred: kind === blurredSlot,
  }));
}

async function saveDraft({
  accounts,
  order,
  orderId,
}: SeedContext): Promise<void> {
  const { api, user } = accounts[order.orderer];
  const { shipTo = "clinic" } = order.fields;
  const [patient] = (await api.listPatients({ text: order.patientName })).items;
  const clinic = user.clinicId ? await api.getClinic(user.clinicId) : null;
  await api.saveDraft(orderId, {
    patientId: patient.id,
    shoeSizeSystem: "EU",
    shipTo,
    shipAddress: shipTo === "clinic" ? clinic?.defaultAddress : patient.address,
    ...order.fields,
  });
}

async function uploadPhotos({
  accounts,
  order,
  orderId,
  loadPhoto,
}: SeedContext): Promise<void> {
  await Promise.all(
    listSamplePhotos(order).map(async ({ kind, ...options }) => {
      const photo = await loadPhoto(kind, options);
      await uploadFile(accounts[order.orderer], orderId, photo, { kind });
    }),
  );
}

export async function submitSampleOrder(context: SeedContext): Promise<void> {
  const { accounts, order, orderId } = context;
  await saveDraft(context);
  await uploadPhotos(context);
  await accounts[order.orderer].api.changeStatus(orderId, { to: "submitted" });
}
