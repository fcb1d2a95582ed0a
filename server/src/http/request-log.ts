import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern and never the URL, into which a client can put anything. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once("finish", () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
          userId: request.user?.id,
        },
        "Request",
      );
    });
    next();
  };
}
