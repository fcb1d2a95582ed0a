import {
  emailInputSchema,
  parseInput,
  refreshTokenSchema,
  verifyCodeSchema,
} from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { toNetworkKey } from "../rate-limits/network-key";
import { sendSignInCode, verifySignInCode } from "./code-service";
import { endSession, refreshSession } from "./session-service";

export function createAuthRouter(context: Context): Router {
  const router = Router();

  router.use("/auth", async ({ ip }, _response, next) => {
    await context.rateLimiter.consume("authRequestsPerIp", toNetworkKey(ip));
    next();
  });

  router.post("/auth/code", async ({ body, ip }, response) => {
    const { email } = parseInput(emailInputSchema, body);
    await sendSignInCode(context, email, toNetworkKey(ip));
    response.sendStatus(204);
  });

  router.post("/auth/verify", async ({ body }, response) => {
    response.json(
      await verifySignInCode(context, parseInput(verifyCodeSchema, body)),
    );
  });

  router.post("/auth/refresh", async ({ body }, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post("/auth/sign-out", async ({ body }, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, body);
    await endSession(context, refreshToken);
    response.sendStatus(204);
  });

  return router;
}
