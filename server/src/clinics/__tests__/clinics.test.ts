import {
  ADDRESS,
  createClinician,
  signIn,
} from "../../__tests__/support/accounts";
import { expectRefusal, getOutcome } from "../../__tests__/support/assertions";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();

test("setup sent twice creates one clinic", async () => {
  const { api } = await signIn(server, { role: "clinic" });
  const sendSetup = () =>
    api.post("/clinics").send({ name: "Northgate", defaultAddress: ADDRESS });

  const responses = await Promise.all([sendSetup(), sendSetup()]);

  expect(responses.map(getOutcome).sort()).toEqual(["already_in_team", "ok"]);
});

test("an incomplete address is refused field by field", async () => {
  const { api } = await signIn(server, { role: "clinic" });
  const defaultAddress = { ...ADDRESS, city: " ", postcode: "" };

  const { details } = await expectRefusal(
    api.post("/clinics").send({ name: "Northgate", defaultAddress }),
    "invalid",
  );

  expect(Object.keys(details.fields).sort()).toEqual([
    "defaultAddress.city",
    "defaultAddress.postcode",
  ]);
});

test.each([
  { name: "Northgate" },
  { defaultAddress: { ...ADDRESS, line1: "Neumarkt 2" } },
])("updating %j keeps the other fields", async (change) => {
  const { api, id, clinicId } = await createClinician(server);

  await api
    .patch(`/clinics/${clinicId}`)
    .send(change)
    .expect(200, {
      id: clinicId,
      name: "Harbour Physio",
      defaultAddress: ADDRESS,
      memberIds: [id],
      ...change,
    });
});
