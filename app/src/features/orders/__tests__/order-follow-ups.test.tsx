import { screen, waitFor } from "@testing-library/react-native";
import { addFollowUpByApi } from "../../../../../e2e/orders/order-activity";
import { placeOrder } from "../../../../../e2e/support/orders";
import {
  createClinician,
  pressControl,
  typeText,
} from "../../../__tests__/support/render-app";
import { openOrder, writeFollowUp } from "./order-test-steps";

let clinician;
let order;

beforeEach(async () => {
  clinician = await createClinician();
  order = await placeOrder(clinician);
});

it("refuses a follow-up without a note or a photo", async () => {
  await openOrder(clinician);

  await writeFollowUp("  ");

  expect(
    await screen.findByText("Write a note or add a photo."),
  ).toBeOnTheScreen();
});

it("refuses a note over the limit and keeps its text", async () => {
  await openOrder(clinician);

  await writeFollowUp("a".repeat(4001));

  await screen.findByText("Use at most 4,000 characters.");
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("a".repeat(4001));
});

describe("while a photo is being prepared", () => {
  beforeEach(async () => {
    const { pickers } = await openOrder(clinician);
    pickers.pickFromGallery.mockResolvedValue({
      status: "picked",
      files: [
        {
          name: "shoe.jpg",
          byteCount: 1,
          readBytes: () => new Promise(() => {}),
        },
      ],
    });
    await pressControl("Add follow-up");
    await typeText("Note", "Black top cover");
    await pressControl("Gallery");
    await screen.findByText("Preparing photo…");
  });

  it("asks before closing the sheet", async () => {
    await pressControl("Close");

    await pressControl("Keep editing");

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Black top cover");
  });

  it("does not send the note without the photo", async () => {
    await pressControl("Preparing photo…");

    expect(
      await screen.findByRole("button", {
        name: "Preparing photo…",
        busy: false,
      }),
    ).toBeOnTheScreen();
  });
});

describe("an order with 30 files", () => {
  beforeEach(async () => {
    for (let index = 0; index < 4; index++)
      await addFollowUpByApi(clinician, order, { photoCount: 6 });
    await openOrder(clinician);
  });

  it("takes no photo", async () => {
    await pressControl("Add follow-up");

    await screen.findByText(/reached its limit of 30 files/);
    expect(screen.getByRole("button", { name: "Gallery" })).toBeDisabled();
  });

  it("takes a note", async () => {
    await writeFollowUp("One more thing");

    await waitFor(async () => {
      const { followUps } = await clinician.api.getOrder(order.id);
      expect(followUps.at(-1).note).toBe("One more thing");
    });
  });
});
