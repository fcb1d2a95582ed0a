import { setTimeout as delay } from "node:timers/promises";
import { GUIDED_SLOTS, type PhotoSlot, PHOTO_SLOTS } from "@solewright/domain";
import type { DraftEdit } from "../../app/src/core/drafts";
import {
  COMPLETE_FIELDS,
  createNewPatient,
  takePhoto,
} from "./harness/user-actions";
import type { ExpectedOrder, OrderContent, Scenario } from "./scenario-state";

const MAX_KILL_DELAY_MS = 400;

/** A step records its change only after the app has reported it as stored. */
type DraftStep = (scenario: Scenario, order: ExpectedOrder) => Promise<void>;

function recordContent(
  order: ExpectedOrder,
  change: Partial<OrderContent>,
): void {
  order.content = { ...order.content, ...change };
}

async function editDraft(
  { app }: Scenario,
  draftId: string,
  edit: DraftEdit,
): Promise<void> {
  const { drafts } = app.session;
  drafts.updateDraft(draftId, edit);
  await drafts.retrySave();
}

async function fillSlot(
  { app, getSerial }: Scenario,
  order: ExpectedOrder,
  slot: PhotoSlot,
): Promise<void> {
  const label = `photo ${getSerial()}`;
  await takePhoto(app, order.id, slot, label);
  recordContent(order, { photos: { ...order.content.photos, [slot]: label } });
}

const fillEmptySlots: DraftStep = async (scenario, order) => {
  for (const slot of GUIDED_SLOTS) {
    if (!order.content.photos[slot]) await fillSlot(scenario, order, slot);
  }
};

export async function startOrder(
  scenario: Scenario,
  source?: ExpectedOrder,
): Promise<void> {
  const { app, orders, getSerial } = scenario;
  const sourceOrder = source && (await app.session.api.getOrder(source.id));
  const patientName = `Patient ${getSerial()}`;
  const prescription = `Prescription ${getSerial()}`;
  const { drafts } = app.session;
  const edit = {
    patient: createNewPatient(patientName),
    fields: { ...COMPLETE_FIELDS, prescription },
  };
  const order: ExpectedOrder = {
    id: drafts.createDraft(edit, sourceOrder),
    content: {
      patientName,
      prescription,
      photos: { ...source?.content.photos },
    },
    submittedContents: [],
    outcome: "draft",
    payments: [],
    followUps: [],
  };
  await drafts.retrySave();
  orders.push(order);
  scenario.patientNames.push(patientName);
  await fillEmptySlots(scenario, order);
}

const retakePhoto: DraftStep = (scenario, order) =>
  fillSlot(scenario, order, scenario.random.pickItem(PHOTO_SLOTS));

const removePhoto: DraftStep = async ({ app, random }, order) => {
  const slot = random.pickItem(PHOTO_SLOTS);
  const { drafts } = app.session;
  drafts.removeMedia(order.id, slot);
  await drafts.retrySave();
  const { [slot]: _removed, ...photos } = order.content.photos;
  recordContent(order, { photos });
};

const swapPhotos: DraftStep = async ({ app, random }, order) => {
  const index = random.getInteger(GUIDED_SLOTS.length - 1);
  const [first, second] = GUIDED_SLOTS.slice(index);
  const { drafts } = app.session;
  const { media } = drafts.getDraft(order.id)!;
  if (!media[first] || !media[second]) return;
  await drafts.swapMedia(order.id, first, second);
  const { photos } = order.content;
  recordContent(order, {
    photos: { ...photos, [first]: photos[second], [second]: photos[first] },
  });
};

const editPrescription: DraftStep = async (scenario, order) => {
  const prescription = `Prescription ${scenario.getSerial()}`;
  await editDraft(scenario, order.id, { fields: { prescription } });
  recordContent(order, { prescription });
};

const changePatient: DraftStep = async (scenario, order) => {
  const patientName = `Patient ${scenario.getSerial()}`;
  await editDraft(scenario, order.id, {
    patient: createNewPatient(patientName),
  });
  recordContent(order, { patientName });
  scenario.patientNames.push(patientName);
};

export const deleteDraft: DraftStep = async ({ app }, order) => {
  const { drafts } = app.session;
  const problem = drafts.getDraft(order.id)?.problem;
  await drafts.deleteDraft(order.id);
  order.outcome =
    problem?.type === "already_placed" ? "edited late" : "deleted";
};

async function pressSubmit(
  { app }: Scenario,
  order: ExpectedOrder,
): Promise<void> {
  order.submittedContents.push(order.content);
  await app.session.drafts.submitDraft(order.id);
}

export const submitDraft: DraftStep = async (scenario, order) => {
  await fillEmptySlots(scenario, order);
  await pressSubmit(scenario, order);
};

/** Half of the time the app reopens offline, where the user can edit an order that was already placed. */
const killDuringSubmit: DraftStep = async (scenario, order) => {
  const { app, random, countEvent } = scenario;
  await fillEmptySlots(scenario, order);
  const statusPattern = new RegExp(`${order.id}/status`);
  const requestCount = app.countRequests(statusPattern);
  const deadline = Date.now() + random.getInteger(MAX_KILL_DELAY_MS);
  void Promise.allSettled([pressSubmit(scenario, order)]);
  while (
    Date.now() < deadline &&
    app.countRequests(statusPattern) === requestCount
  )
    await delay(1);
  if (random.getInteger(2) === 0) app.isConnected = false;
  await app.restart();
  countEvent("app kills");
};

export const DRAFT_STEPS: readonly DraftStep[] = [
  retakePhoto,
  retakePhoto,
  removePhoto,
  swapPhotos,
  editPrescription,
  editPrescription,
  changePatient,
  deleteDraft,
  killDuringSubmit,
  killDuringSubmit,
  killDuringSubmit,
  submitDraft,
  submitDraft,
  submitDraft,
  submitDraft,
];
