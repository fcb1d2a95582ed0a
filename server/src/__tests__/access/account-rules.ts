import { randomUUID } from "node:crypto";
import { ADDRESS, generateEmail, sendInvitation } from "../support/accounts";
import { createPatientRecord, getOwnPatient } from "../support/orders";
import type { AccessRule, Callers } from "./fixture";

const SIGNED_IN = { others: 200 };
const CLINIC_ONLY = { creator: 200, colleague: 200, others: 404 };
const WITHOUT_TEAM = { noClinic: 403, patient: 403, otherPatient: 403 };
const WITHOUT_CLINIC = { ...WITHOUT_TEAM, lab: 403 };

const createClinicPatient = async ({ creator }: Callers) => ({
  patientId: (await createPatientRecord(creator)).id,
});
const getDirectPatient = async ({ patient }: Callers) => ({
  patientId: (await getOwnPatient(patient)).id,
});
const getClinic = ({ creator }: Callers) => ({ clinicId: creator.clinicId! });
const getColleague = ({ colleague }: Callers) => ({ userId: colleague.id });

async function createText({ creator }: Callers) {
  const textId = randomUUID();
  await creator.api
    .put(`/prescription-texts/${textId}`)
    .send({ text: "Heel lift" })
    .expect(200);
  return { textId };
}

async function createInvitation({ creator, noClinic }: Callers) {
  return { invitationId: (await sendInvitation(creator, noClinic.email)).id };
}

const OPEN_RULES: AccessRule[] = [
  ...["GET /health", "GET /{app}", "GET /privacy"].map((route) => ({
    route,
    expected: { nobody: 200, others: 200 },
  })),
  // Without a body, these get as far as validation.
  ...["code", "verify", "refresh", "sign-out"].map((name) => ({
    route: `POST /auth/${name}`,
    expected: { nobody: 422, others: 422 },
  })),
];

const PROFILE_RULES: AccessRule[] = [
  { route: "GET /me", expected: SIGNED_IN },
  { route: "PATCH /me", body: { displayName: "Sam" }, expected: SIGNED_IN },
  { route: "PUT /me/consent", body: { version: 1 }, expected: SIGNED_IN },
  { route: "DELETE /me", expected: SIGNED_IN, changesCallers: true },
  { route: "GET /lab", expected: SIGNED_IN },
  {
    route: "PUT /lab",
    body: { name: "The Lab" },
    expected: { lab: 200, others: 403 },
  },
];

const TEAM_RULES: AccessRule[] = [
  {
    route: "GET /team",
    prepare: getColleague,
    expected: { ...WITHOUT_TEAM, others: 200 },
    listedFor: ["colleague", "creator"],
  },
  {
    route: "PUT /team/owner",
    prepare: ({ creator }) => ({ userId: creator.id }),
    expected: { ...WITHOUT_TEAM, ...CLINIC_ONLY, colleague: 403 },
  },
  {
    route: "DELETE /team/members/:userId",
    prepare: ({ creator }) => ({ userId: creator.id }),
    expected: { ...WITHOUT_TEAM, colleague: 403, creator: 409, others: 404 },
  },
  {
    route: "POST /invitations",
    body: { email: generateEmail() },
    expected: { ...WITHOUT_TEAM, others: 200 },
  },
  {
    route: "DELETE /invitations/:invitationId",
    prepare: createInvitation,
    expected: { ...WITHOUT_TEAM, ...CLINIC_ONLY },
  },
  {
    route: "GET /me/invitations",
    prepare: createInvitation,
    expected: SIGNED_IN,
    listedFor: ["noClinic"],
  },
  {
    route: "POST /invitations/:invitationId/accept",
    prepare: createInvitation,
    expected: { noClinic: 200, others: 404 },
    changesCallers: true,
  },
];

const CLINIC_RULES: AccessRule[] = [
  {
    route: "POST /clinics",
    body: { name: "Northgate", defaultAddress: ADDRESS },
    expected: { ...WITHOUT_CLINIC, noClinic: 200, others: 409 },
    changesCallers: true,
  },
  {
    route: "GET /clinics/:clinicId",
    prepare: getClinic,
    expected: CLINIC_ONLY,
  },
  {
    route: "PATCH /clinics/:clinicId",
    prepare: getClinic,
    body: { name: "Northgate" },
    expected: CLINIC_ONLY,
  },
  {
    route: "GET /prescription-texts",
    prepare: createText,
    expected: SIGNED_IN,
    listedFor: ["colleague", "creator"],
  },
  {
    route: "PUT /prescription-texts/:textId",
    prepare: createText,
    body: { text: "Full length" },
    expected: { ...WITHOUT_CLINIC, ...CLINIC_ONLY },
  },
  {
    route: "DELETE /prescription-texts/:textId",
    prepare: createText,
    expected: { ...WITHOUT_CLINIC, ...CLINIC_ONLY },
  },
];

const PATIENT_RULES: AccessRule[] = [
  ...["GET /patients", "POST /patients/search"].flatMap(
    (route): AccessRule[] => [
      {
        route,
        prepare: createClinicPatient,
        expected: SIGNED_IN,
        listedFor: ["colleague", "creator"],
      },
      {
        route,
        prepare: getDirectPatient,
        expected: SIGNED_IN,
        listedFor: ["patient"],
      },
    ],
  ),
  {
    route: "GET /patients/:patientId",
    prepare: createClinicPatient,
    expected: CLINIC_ONLY,
  },
  {
    route: "GET /patients/:patientId",
    prepare: getDirectPatient,
    expected: { patient: 200, others: 404 },
  },
  {
    route: "PUT /patients/:patientId",
    prepare: createClinicPatient,
    body: { fullName: "Sam" },
    expected: { ...CLINIC_ONLY, noClinic: 403, lab: 403 },
  },
  {
    route: "PUT /patients/:patientId",
    prepare: getDirectPatient,
    body: { fullName: "Sam" },
    expected: { patient: 200, noClinic: 403, lab: 403, others: 404 },
  },
  {
    route: "DELETE /patients/:patientId",
    prepare: createClinicPatient,
    expected: CLINIC_ONLY,
  },
  {
    route: "DELETE /patients/:patientId",
    prepare: getDirectPatient,
    expected: { patient: 403, others: 404 },
  },
];

export const ACCOUNT_RULES = [
  ...OPEN_RULES,
  ...PROFILE_RULES,
  ...TEAM_RULES,
  ...CLINIC_RULES,
  ...PATIENT_RULES,
];
