import { readFile } from "node:fs/promises";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import {
  chooseMenuAction,
  expect,
  getButton,
  openOrder,
  test,
} from "../orders/fixtures";

async function captureDownload(page, startDownload) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    startDownload(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

test("a photo downloads at full size under the order's number and its slot", async ({
  labPage: page,
}) => {
  const { name, bytes } = await captureDownload(page, () =>
    getButton(page, "Download Left, top").click(),
  );

  expect(name).toBe("ORD-000001-left-top.jpg");
  expect(bytes.equals(await renderSamplePhoto("foot_top_l"))).toBe(true);
});

test('"Download all" saves a ZIP from a phone\'s menu', async ({
  openApp,
  labMember,
  order,
}) => {
  const page = await openOrder(openApp, labMember, order);

  const { name, bytes } = await captureDownload(page, () =>
    chooseMenuAction(page, "Download all"),
  );

  expect(name).toBe("ORD-000001.zip");
  expect(bytes.includes("ORD-000001-right-heel.jpg")).toBe(true);
});

test('"Work ticket" hands the ticket to the print frame', async ({
  labPage: page,
  order,
}) => {
  await getButton(page, "Work ticket").click();

  const ticket = page
    .frameLocator("iframe[title='ORD-000001-ticket.html']")
    .locator("body");
  await expect(ticket).toContainText(order.prescription);
});
