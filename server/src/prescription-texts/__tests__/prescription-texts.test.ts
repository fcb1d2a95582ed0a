import { randomUUID } from "node:crypto";
import { LIMITS } from "@solewright/domain";
import {
  createClinician,
  createColleague,
  type Account,
} from "../../__tests__/support/accounts";
import { getOutcome } from "../../__tests__/support/assertions";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();

function saveText({ api }: Account, text: string, id = randomUUID()) {
  return api.put(`/prescription-texts/${id}`).send({ text });
}

test("colleagues share texts, and an edit keeps a text's position", async () => {
  const owner = await createClinician(server);
  const colleague = await createColleague(server, owner);
  const { body: first } = await saveText(owner, "Full length");
  const { body: second } = await saveText(owner, "Heel lift");

  await saveText(colleague, "Three-quarter length", first.id).expect(200);

  const { body } = await owner.api.get("/prescription-texts");
  expect(body.items).toEqual([
    { id: first.id, text: "Three-quarter length" },
    second,
  ]);
});

test("the limit holds under parallel saves", async () => {
  const clinician = await createClinician(server);
  const length = LIMITS.prescriptionTextsPerClinic + 1;

  const responses = await Promise.all(
    Array.from({ length }, () => saveText(clinician, "Heel lift")),
  );

  expect(responses.filter(({ ok }) => !ok).map(getOutcome)).toEqual([
    "prescription_text_limit",
  ]);
});
