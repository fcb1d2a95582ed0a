import express, { type Router } from "express";
import type { Context } from "../../context";
import { configureApp } from "../../http/configure-app";
import type { Account } from "../support/accounts";
import { setUpTestServer } from "../support/test-server";
import { ACCOUNT_RULES } from "./account-rules";
import {
  createCallers,
  type AccessRule,
  type Callers,
  type TargetIds,
} from "./fixture";
import { ORDER_RULES } from "./order-rules";

const RULES = [...ACCOUNT_RULES, ...ORDER_RULES];

const server = setUpTestServer();
let sharedCallers: Callers;

beforeAll(async () => {
  sharedCallers = await createCallers(server);
});

function listRoutes({ stack = [] }: Router): string[] {
  return stack.flatMap(({ route, handle }) =>
    route
      ? route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`)
      : listRoutes(handle as Router),
  );
}

function sendRequest(
  { route, body, send }: AccessRule,
  caller: Pick<Account, "api">,
  ids: TargetIds,
) {
  if (send) return send(caller, ids);
  const [method, pattern] = route.split(" ");
  const url = pattern
    .replace(/:(\w+)/g, (_match, name) => ids[name])
    .replace(/[{}]/g, "");
  const request = caller.api[method.toLowerCase()](url);
  return method === "GET"
    ? request.query(body)
    : request.send({ ...ids, ...body });
}

test("the table covers every route of the server", () => {
  const app = express();
  configureApp(app, { publicUrl: server.url } as Context, {
    transport: { kind: "plain" },
  });

  expect(new Set(RULES.map(({ route }) => route))).toEqual(
    new Set(listRoutes(app.router)),
  );
});

test.each(
  RULES.map(
    (rule) =>
      [rule.route, rule.variant ?? rule.prepare?.name ?? "", rule] as const,
  ),
)("%s %s", async (route, _variant, rule) => {
  const { prepare = () => ({}), listedFor, changesCallers } = rule;
  const { others, ...namedStatuses } = rule.expected;
  const callers = changesCallers ? await createCallers(server) : sharedCallers;
  const isWrite = !route.startsWith("GET") && !listedFor;
  const statuses: Record<string, number> = {};
  const callersShownTarget: string[] = [];

  let ids: TargetIds | undefined;
  for (const [name, caller] of Object.entries({ nobody: server, ...callers })) {
    ids ??= await prepare(callers);
    const { status, text } = await sendRequest(rule, caller, ids);
    statuses[name] = status < 400 ? 200 : status;
    if (listedFor && text.includes(Object.values(ids)[0]))
      callersShownTarget.push(name);
    // The next caller must meet an unchanged record.
    if (isWrite && status < 400) ids = undefined;
  }

  const defaultStatuses = Object.fromEntries(
    Object.keys(callers).map((name) => [name, others]),
  );
  expect(statuses).toEqual({
    nobody: 401,
    ...defaultStatuses,
    ...namedStatuses,
  });
  expect(new Set(callersShownTarget)).toEqual(new Set(listedFor));
});
