import type { Account } from "../support/accounts";
import {
  createCompleteDraft,
  createPlacedOrder,
  createStagedPhoto,
  sendFollowUp,
  sendPayment,
  uploadFile,
} from "../support/orders";
import type { AccessRule, CallerName, Callers } from "./fixture";

const READ_ROUTES = [
  "GET /orders/:orderId",
  "GET /orders/:orderId/payments",
  "GET /orders/:orderId/follow-ups",
  "GET /orders/:orderId/status-events",
  "POST /orders/:orderId/read",
  "GET /media/:mediaId",
];
const EXPORT_ROUTES = [
  "GET /orders/:orderId/files.zip",
  "GET /orders/:orderId/ticket.html",
];
const LIST_ROUTES = ["GET /orders", "POST /orders/search"];

function expectOnly(names: readonly CallerName[], status = 200) {
  return {
    ...Object.fromEntries(names.map((name) => [name, status])),
    others: 404,
  };
}

function createDraftRules(orderer: CallerName): AccessRule[] {
  const expected = expectOnly([orderer]);
  async function prepare(callers: Callers) {
    const { id, patientId, media } = await createCompleteDraft(
      callers[orderer],
    );
    return { orderId: id, patientId, mediaId: media[0].id };
  }

  return [
    ...[
      ...READ_ROUTES,
      "DELETE /orders/:orderId",
      "DELETE /media/:mediaId",
    ].map((route) => ({ route, expected })),
    ...LIST_ROUTES.map((route) => ({
      route,
      body: { status: "draft" },
      expected: { others: 200 },
      listedFor: [orderer],
    })),
    {
      route: "PUT /orders/:orderId",
      expected: { ...expected, noClinic: 403, lab: 403 },
    },
    {
      route: "POST /orders/:orderId/status",
      body: { to: "submitted" },
      expected,
    },
    {
      route: "POST /orders/:orderId/media",
      send: (caller, { orderId }) => uploadFile(caller, orderId),
      expected,
    },
  ].map((rule) => ({ prepare, variant: `draft of the ${orderer}`, ...rule }));
}

function createPlacedOrderRules(
  orderer: CallerName,
  viewers: CallerName[],
): AccessRule[] {
  const expected = expectOnly(viewers);

  function prepareWith(
    createRecord?: (account: Account, orderId: string) => Promise<object>,
  ) {
    return async (callers: Callers) => {
      const { id, media } = await createPlacedOrder(callers[orderer]);
      return {
        orderId: id,
        mediaId: media[0].id,
        ...(await createRecord?.(callers[orderer], id)),
      };
    };
  }

  return [
    ...[...READ_ROUTES, ...EXPORT_ROUTES].map((route) => ({ route, expected })),
    ...LIST_ROUTES.map((route) => ({
      route,
      body: { limit: 200 },
      expected: { others: 200 },
      listedFor: viewers,
    })),
    { route: "GET /media/:mediaId", body: { size: "thumb" }, expected },
    { route: "DELETE /media/:mediaId", expected: expectOnly(viewers, 409) },
    { route: "DELETE /orders/:orderId", expected: expectOnly(viewers, 409) },
    {
      route: "POST /orders/:orderId/status",
      body: { to: "in_production" },
      expected: { ...expectOnly(viewers, 403), lab: 200 },
    },
    {
      route: "POST /orders/:orderId/media",
      send: (caller, { orderId }) =>
        uploadFile(caller, orderId, { kind: "followup" }),
      expected,
    },
    {
      route: "POST /orders/:orderId/payments",
      send: (caller, { orderId }) => sendPayment(caller, orderId),
      expected,
    },
    {
      route: "POST /orders/:orderId/follow-ups",
      send: (caller, { orderId }) => sendFollowUp(caller, orderId),
      expected,
    },
    {
      route: "POST /orders/:orderId/payments/:paymentId/void",
      prepare: prepareWith(async (account, orderId) => ({
        paymentId: (await sendPayment(account, orderId)).body.id,
      })),
      body: { reason: "Typing error" },
      expected,
    },
    {
      route: "DELETE /orders/:orderId/follow-ups/:followUpId",
      prepare: prepareWith(async (account, orderId) => ({
        followUpId: (await sendFollowUp(account, orderId)).body.id,
      })),
      expected: { ...expectOnly(viewers, 403), [orderer]: 200 },
    },
    ...["GET /media/:mediaId", "DELETE /media/:mediaId"].map((route) => ({
      route,
      variant: `staged photo of the ${orderer}`,
      prepare: prepareWith(async (account, orderId) => ({
        mediaId: (await createStagedPhoto(account, orderId)).id,
      })),
      expected: expectOnly([orderer]),
    })),
  ].map((rule) => ({
    prepare: prepareWith(),
    variant: `order of the ${orderer}`,
    ...rule,
  }));
}

export const ORDER_RULES: AccessRule[] = [
  { route: "GET /orders/counts", expected: { others: 200 } },
  ...createDraftRules("creator"),
  ...createDraftRules("patient"),
  ...createPlacedOrderRules("creator", ["lab", "colleague", "creator"]),
  ...createPlacedOrderRules("patient", ["patient", "lab"]),
];
