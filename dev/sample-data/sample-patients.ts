import {
  parseInput,
  patientSchema,
  type Address,
  type PatientFields,
} from "@solewright/domain";
import { v4 as createUuid } from "uuid";
import type { SampleAccounts } from "./sample-teams";

function createAddress(
  recipient: string,
  line1: string,
  city: string,
  postcode: string,
): Address {
  return { recipient, line1, city, postcode, country: "IE" };
}

// Ireland reserves the 020 91 prefix for fiction.
const HARBOUR_PATIENTS: readonly Partial<PatientFields>[] = [
  {
    fullName: "Maya Okafor",
    dateOfBirth: "1988-04-12",
    phone: "020 910 4412",
    email: "maya@home.example",
  },
  {
    fullName: "Tomás Lindqvist",
    dateOfBirth: "1979-09-03",
    phone: "020 910 7730",
  },
  {
    fullName: "Priya Raman",
    dateOfBirth: "1992-01-27",
    email: "priya@home.example",
  },
  {
    fullName: "Walter Achterberg",
    dateOfBirth: "1951-06-18",
    phone: "020 910 2285",
  },
  {
    fullName: "Chloé Marchand",
    dateOfBirth: "1985-11-09",
    email: "chloe@home.example",
    address: createAddress(
      "Chloé Marchand",
      "7 Lenaboy Gardens",
      "Galway",
      "H91 C5W8",
    ),
  },
  { fullName: "Idris Bello", dateOfBirth: "1996-03-22", phone: "020 910 9054" },
  { fullName: "Siobhán Ní Fhlatharta", dateOfBirth: "1967-08-30" },
  {
    fullName: "Kenji Watanabe",
    dateOfBirth: "2011-05-14",
    phone: "020 910 6168",
  },
];

const LEESIDE_PATIENTS: readonly Partial<PatientFields>[] = [
  { fullName: "Declan Murphy", dateOfBirth: "1973-02-05" },
  { fullName: "Amara Diallo", dateOfBirth: "1999-10-16" },
];

const MARGARET_ADDRESS = createAddress(
  "Margaret Keane",
  "3 Chapel Lane",
  "Westport",
  "F28 K7D2",
);

export async function addSamplePatients({
  ana,
  ruth,
  margaret,
}: SampleAccounts): Promise<void> {
  for (const fields of HARBOUR_PATIENTS) {
    await ana.api.savePatient(createUuid(), parseInput(patientSchema, fields));
  }
  for (const fields of LEESIDE_PATIENTS) {
    await ruth.api.savePatient(createUuid(), parseInput(patientSchema, fields));
  }
  const [ownRecord] = (await margaret.api.listPatients({})).items;
  await margaret.api.savePatient(ownRecord.id, {
    ...ownRecord,
    address: MARGARET_ADDRESS,
  });
}
