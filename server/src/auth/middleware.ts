import { ServiceError } from "@solewright/domain";
import type { RequestHandler } from "express";
import type { Context } from "../context";
import { authenticateToken } from "./session-service";

const READ_METHODS = ["GET", "HEAD"];

export function requireUser(context: Context): RequestHandler {
  return async (request, _response, next) => {
    const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "");
    if (!match) throw new ServiceError("unauthenticated");
    const { user } = await authenticateToken(context, match[1]);
    request.user = user;
    next();
  };
}

export function limitWrites({ rateLimiter }: Context): RequestHandler {
  return async ({ method, user }, _response, next) => {
    if (!READ_METHODS.includes(method))
      await rateLimiter.consume("writesPerUser", user.id);
    next();
  };
}
