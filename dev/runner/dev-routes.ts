import { DRAFT_MEDIA_KINDS } from "@solewright/domain";
import { Router } from "express";
import { boolean, number, object, string } from "yup";
import { renderPrivacyPage } from "../../server/src/web/privacy-page";
import { INBOX_ROUTE, SAMPLE_PHOTOS_ROUTE } from "../dev-server-address";
import type { Inbox } from "../inbox";
import { LAB_PROFILE } from "../sample-data/sample-teams";
import { VARIANT_COUNT } from "../sample-feet/palettes";
import { renderSamplePhoto } from "../sample-feet/render-sample-photo";

const MAX_LISTED_MESSAGES = 50;

const photoRequestSchema = object({
  kind: string().oneOf(DRAFT_MEDIA_KINDS).required(),
  variant: number().integer().min(0).lessThan(VARIANT_COUNT),
  isRotated: boolean(),
  isBlurred: boolean(),
});

export function createSamplePhotoRouter(): Router {
  return Router().get(
    `${SAMPLE_PHOTOS_ROUTE}/:kind.jpg`,
    async ({ query, params }, response, next) => {
      const input = { ...query, ...params };
      if (!photoRequestSchema.isValidSync(input)) return next();
      const { kind, ...options } = photoRequestSchema.cast(input);
      response.type("jpeg").send(await renderSamplePhoto(kind, options));
    },
  );
}

export function createInboxRouter(inbox: Inbox): Router {
  return Router().get(INBOX_ROUTE, async (_request, response) => {
    const messages = await inbox.listMessages();
    response
      .set("Cache-Control", "no-store")
      .json(messages.slice(0, MAX_LISTED_MESSAGES));
  });
}

/** The pages that the real server would provide. */
export function createDemoPageRouter(): Router {
  return Router()
    .get("/", (_request, response) => response.redirect("/app/"))
    .get("/privacy", (_request, response) =>
      response.send(renderPrivacyPage(LAB_PROFILE)),
    );
}
