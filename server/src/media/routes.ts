import { mediaUploadSchema, parseInput } from "@solewright/domain";
import { Router } from "express";
import type { Context } from "../context";
import { parseId, parseOrderId } from "../http/parse-id";
import { receiveMultipart } from "./multipart";
import { getMedia, removeMedia } from "./service";
import { getThumbnail } from "./thumbnails";
import { createUploadAuthorizer } from "./upload-authorizer";
import { storeUpload } from "./upload-service";

// The media directory may itself be below a dot directory.
const SEND_OPTIONS = { dotfiles: "allow", lastModified: false } as const;

export function createMediaRouter(context: Context): Router {
  const { pool, mediaStore } = context;
  const authorizeUpload = createUploadAuthorizer(pool);
  const router = Router();

  router.post("/orders/:orderId/media", async (request, response) => {
    const { user, params } = request;
    const orderId = parseOrderId(params);
    await authorizeUpload(user, orderId);

    const file = mediaStore.createTemporaryFile();
    try {
      const summary = await receiveMultipart(request, response, file);
      const fields = parseInput(mediaUploadSchema, request.body);
      const media = await storeUpload(context, user, orderId, {
        fields,
        file,
        summary,
      });
      response.status(201).json(media);
    } catch (error) {
      await file.discard();
      throw error;
    }
  });

  router.get("/media/:mediaId", async ({ user, params, query }, response) => {
    const { storageKey, mime, fileName } = await getMedia(
      pool,
      user,
      parseId(params.mediaId),
    );
    const isImage = mime === "image/jpeg";
    response.set(
      "Content-Disposition",
      `${isImage ? "inline" : "attachment"}; filename="${fileName}"`,
    );

    if (isImage && query.size === "thumb") {
      response.type(mime).send(await getThumbnail(context, storageKey));
    } else {
      response.sendFile(mediaStore.getPath(storageKey), SEND_OPTIONS);
    }
  });

  router.delete("/media/:mediaId", async ({ user, params }, response) => {
    await removeMedia(context, user, parseId(params.mediaId));
    response.sendStatus(204);
  });

  return router;
}
