import type { User } from "@solewright/domain";

declare global {
  namespace Express {
    interface Request {
      /** Set by `requireUser`, which precedes every route that reads it. */
      user: User;
    }
  }
}
