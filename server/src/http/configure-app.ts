import { ServiceError } from "@solewright/domain";
import express, { type Express } from "express";
import { createAccountRouter } from "../accounts/routes";
import { limitWrites, requireUser } from "../auth/middleware";
import { createAuthRouter } from "../auth/routes";
import { createClinicRouter } from "../clinics/routes";
import type { Context } from "../context";
import { createExportRouter } from "../exports/routes";
import { createFollowUpRouter } from "../follow-ups/routes";
import { createLabRouter } from "../lab/routes";
import { createMediaRouter } from "../media/routes";
import { createOrderRouter } from "../orders/routes";
import { createPatientRouter } from "../patients/routes";
import { createPaymentRouter } from "../payments/routes";
import { createPrescriptionTextRouter } from "../prescription-texts/routes";
import type { ServerSettings } from "../settings/server-settings";
import { createTeamRouter } from "../teams/routes";
import { createWebRouter } from "../web/routes";
import { createErrorHandler } from "./error-handler";
import { logRequests } from "./request-log";
import { forbidCaching, requireHttps, setSecurityHeaders } from "./security";

const MAX_JSON_BYTES = 256 * 1024;

export function configureApp(
  app: Express,
  context: Context,
  {
    transport,
    webDirectory,
  }: Pick<ServerSettings, "transport" | "webDirectory">,
): void {
  const parseJson = express.json({ limit: MAX_JSON_BYTES });
  app.disable("etag");
  if (transport.kind === "proxy") app.set("trust proxy", transport.hopCount);

  app.use(setSecurityHeaders(context.publicUrl));
  // Precedes the HTTPS check, because a load balancer probes the process directly.
  app.get("/health", forbidCaching, async (_request, response) => {
    await context.pool.query("SELECT 1");
    response.json({ status: "ok" });
  });
  app.use(logRequests(context.logger), requireHttps(transport));
  app.use(createWebRouter(context, webDirectory));

  app.use(forbidCaching);
  app.use("/auth", parseJson);
  app.use(createAuthRouter(context));

  app.use(requireUser(context), limitWrites(context));
  app.use(createMediaRouter(context));
  app.use(
    parseJson,
    createOrderRouter(context),
    createPaymentRouter(context),
    createFollowUpRouter(context),
    createExportRouter(context),
    createPatientRouter(context),
    createAccountRouter(context),
    createTeamRouter(context),
    createClinicRouter(context),
    createPrescriptionTextRouter(context),
    createLabRouter(context),
  );

  app.use(() => {
    throw new ServiceError("not_found");
  });
  app.use(createErrorHandler(context.logger));
}
