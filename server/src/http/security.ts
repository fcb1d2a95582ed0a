import type { IncomingMessage } from "node:http";
import { ServiceError } from "@solewright/domain";
import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Transport } from "../settings/server-settings";

export function setSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        // The work ticket embeds its fonts.
        fontSrc: ["'self'", "data:"],
        mediaSrc: ["'self'", "blob:"],
        frameSrc: ["blob:"],
        workerSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "blob:", publicUrl.replace(/^http/, "ws")],
        manifestSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'self'"],
      },
    },
  });
}

/** True when the declared proxy did not receive `request` over TLS, or was bypassed. */
export function isUnencryptedAtProxy(
  request: IncomingMessage,
  transport: Transport,
): boolean {
  if (transport.kind !== "proxy") return false;
  const [clientProtocol] = String(request.headers["x-forwarded-proto"]).split(
    ",",
  );
  return !["https", "wss"].includes(clientProtocol.trim());
}

export function requireHttps(transport: Transport): RequestHandler {
  return (request, _response, next) => {
    if (isUnencryptedAtProxy(request, transport))
      throw new ServiceError("https_required");
    next();
  };
}

export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};
