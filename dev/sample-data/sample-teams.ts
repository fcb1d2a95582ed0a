import type { ClinicInput, LabProfile } from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import {
  signUpClinicOwner,
  signUpColleague,
  signUpLabMember,
  signUpUser,
  type Account,
} from "../backends/accounts";
import type { BackendDriver } from "../backends/backend-driver";
import { TEST_LOGINS } from "../test-logins";

export type AccountName = "ana" | "cian" | "ruth" | "margaret" | "lab";
export type SampleAccounts = Readonly<Record<AccountName, Account>>;

const CIAN = {
  email: "cian@harbourphysio.example",
  displayName: "Cian O’Brien",
};
const RUTH = { email: "ruth@leesidefoot.example", displayName: "Ruth Adeyemi" };

const HARBOUR_PHYSIO: ClinicInput = {
  name: "Harbour Physio",
  defaultAddress: {
    recipient: "Harbour Physio",
    line1: "12 Dock Road",
    city: "Galway",
    postcode: "H91 X2K4",
    country: "IE",
  },
};

const LEESIDE_FOOT_CLINIC: ClinicInput = {
  name: "Leeside Foot Clinic",
  defaultAddress: {
    recipient: "Leeside Foot Clinic",
    line1: "48 Union Quay",
    line2: "Second floor",
    city: "Cork",
    postcode: "T12 R6P3",
    country: "IE",
  },
};

export const LAB_PROFILE: LabProfile = {
  name: "Corrib Orthotic Lab",
  contact: "orders@corriblab.example",
  note: "Insoles 150 EUR, sandals 190 EUR and custom shoes 540 EUR a pair, delivery included. Insoles and sandals ship within 7 working days, shoes within 4 weeks.",
};

export const PRESCRIPTION_TEXTS = {
  everyday:
    "Semi-rigid shell, full length. 14 mm heel cup, 3 mm EVA top cover.",
  running:
    "Flexible shell, full length. 4° medial rearfoot post both sides, 3 mm cushioning under the forefoot.",
  dress:
    "Low-profile shell, three-quarter length. Shallow heel cup, leather top cover.",
};

export async function addSampleTeams(
  driver: BackendDriver,
): Promise<SampleAccounts> {
  const [ana, ruth, margaret, lab] = await Promise.all([
    signUpClinicOwner(driver, TEST_LOGINS.clinician, HARBOUR_PHYSIO),
    signUpClinicOwner(driver, RUTH, LEESIDE_FOOT_CLINIC),
    signUpUser(driver, { ...TEST_LOGINS.patient, role: "patient" }),
    signUpLabMember(driver, TEST_LOGINS.manufacturer),
  ]);
  const cian = await signUpColleague(driver, CIAN, ana);

  await lab.api.saveLabProfile(LAB_PROFILE);
  for (const text of Object.values(PRESCRIPTION_TEXTS)) {
    await ana.api.savePrescriptionText({ id: createUuid(), text });
  }
  return { ana, cian, ruth, margaret, lab };
}
