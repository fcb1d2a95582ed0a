import {
  EMPTY_ORDER_FIELDS,
  type DraftMediaKind,
  type Timestamp,
} from "@solewright/domain";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { Draft, DraftEdit, DraftMedia, DraftPatient } from "./draft";

export type NewMedia = Omit<DraftMedia, "revision" | "isUploaded">;

function isDeepEqual(left: unknown, right: unknown): boolean {
  return replaceEqualDeep(left, right) === left;
}

export function createEmptyDraft(id: string): Draft {
  return {
    id,
    step: "patient",
    patient: null,
    detachedPatients: [],
    fields: EMPTY_ORDER_FIELDS,
    wizard: {},
    media: {},
    pendingCopies: {},
    problem: null,
    updatedAt: new Date().toISOString(),
    revision: 0,
    serverPatientId: null,
    wasSubmitSent: false,
    isDeleted: false,
  };
}

export function listUnsentPatients(draft: Draft): DraftPatient[] {
  const { patient, detachedPatients } = draft;
  return patient?.isNew
    ? [...detachedPatients, patient]
    : [...detachedPatients];
}

export function applyEdit(
  draft: Draft,
  edit: DraftEdit,
  updatedAt: Timestamp,
): Draft {
  const patient = edit.patient ?? draft.patient;
  const fields = { ...draft.fields, ...edit.fields };
  const isContentUnchanged =
    isDeepEqual(draft.patient, patient) && isDeepEqual(draft.fields, fields);
  const isProblemSolved =
    draft.problem?.type === "patient_missing" &&
    patient?.id !== draft.patient?.id;
  return {
    ...draft,
    patient,
    detachedPatients: listUnsentPatients(draft).filter(
      ({ id }) => id !== patient?.id,
    ),
    fields,
    step: edit.step ?? draft.step,
    wizard: { ...draft.wizard, ...edit.wizard },
    problem: isProblemSolved ? null : draft.problem,
    revision: isContentUnchanged ? draft.revision : draft.revision + 1,
    updatedAt,
  };
}

export function markPatientSent(draft: Draft, patient: DraftPatient): Draft {
  const { isNew: _isNew, ...sentPatient } = patient;
  return {
    ...draft,
    patient: isDeepEqual(draft.patient, patient) ? sentPatient : draft.patient,
    detachedPatients: draft.detachedPatients.filter(
      ({ id }) => id !== patient.id,
    ),
  };
}

/** Fills or empties a slot, and cancels any copy that was pending for it. */
export function setSlotMedia(
  draft: Draft,
  kind: DraftMediaKind,
  newMedia: NewMedia | null,
): Draft {
  const revision = draft.revision + 1;
  const media = { ...draft.media };
  const pendingCopies = { ...draft.pendingCopies };
  delete pendingCopies[kind];
  if (newMedia) media[kind] = { ...newMedia, revision, isUploaded: false };
  else delete media[kind];
  return { ...draft, media, pendingCopies, revision };
}

export function markUploaded(
  draft: Draft,
  mediaIds: readonly string[],
  isUploaded: boolean,
): Draft {
  const media = { ...draft.media };
  for (const file of Object.values(media)) {
    if (mediaIds.includes(file.id)) media[file.kind] = { ...file, isUploaded };
  }
  return { ...draft, media };
}

export function listMediaIds(draft: Draft): string[] {
  return Object.values(draft.media).map(({ id }) => id);
}
