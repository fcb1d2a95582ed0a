import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import type { Account } from "./accounts";
import { createPdf } from "./files";
import type { TestServer } from "./test-server";
import { waitUntil } from "./wait-until";

/** Sends the first half of a pressure scan, and resolves once the server is writing it. */
export async function startPartialUpload(
  server: TestServer,
  account: Account,
  orderId: string,
  serverUrl = server.url,
) {
  const fields = { id: randomUUID(), kind: "pressure_scan" };
  const form = new FormData();
  form.set("id", fields.id);
  form.set("kind", fields.kind);
  form.set("file", new Blob([createPdf(200_000)]), "scan.pdf");
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const splitIndex = Math.floor(body.length / 2);

  const fileCount = (await server.listFiles()).length;
  const request = http.request(`${serverUrl}/orders/${orderId}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${account.accessToken}`,
      "content-type": encoded.headers.get("content-type")!,
      "x-forwarded-proto": "https",
    },
  });
  const status = once(request, "response").then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  request.write(body.subarray(0, splitIndex));
  await waitUntil(async () => (await server.listFiles()).length > fileCount);

  return {
    fields,
    abort: () => request.destroy(),
    finish() {
      request.end(body.subarray(splitIndex));
      return status;
    },
  };
}
