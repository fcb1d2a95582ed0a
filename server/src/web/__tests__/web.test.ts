import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { createLabMember } from "../../__tests__/support/accounts";
import { setUpTestServer } from "../../__tests__/support/test-server";

const FILES = {
  "index.html": "<title>Solewright</title>",
  "service-worker.js": "// worker",
  "assets/main.1a2b3c.js": "// bundle",
};

const webDirectory = mkdtempSync(path.join(tmpdir(), "solewright-web-"));
mkdirSync(path.join(webDirectory, "assets"));
for (const [name, content] of Object.entries(FILES)) {
  writeFileSync(path.join(webDirectory, name), content);
  writeFileSync(
    path.join(webDirectory, `${name}.br`),
    brotliCompressSync(content),
  );
  writeFileSync(path.join(webDirectory, `${name}.gz`), gzipSync(content));
}

const server = setUpTestServer({ webDirectory });
afterAll(() => rmSync(webDirectory, { recursive: true }));

test.each(["/", "/app"])("%s redirects to the app", async (url) => {
  await server.api.get(url).expect(302).expect("Location", "/app/");
});

test.each([
  ["gzip, deflate, br", "br"],
  ["gzip", "gzip"],
  ["identity", undefined],
])(
  "a client that accepts %s gets the encoding %s",
  async (acceptedEncodings, expectedEncoding) => {
    const { headers, text } = await server.api
      .get("/app/assets/main.1a2b3c.js")
      .set("Accept-Encoding", acceptedEncodings);

    expect(headers["content-encoding"]).toBe(expectedEncoding);
    expect(text).toBe("// bundle");
  },
);

test.each([
  ["/app/assets/main.1a2b3c.js", "public, max-age=31536000, immutable"],
  ["/app/service-worker.js", "no-cache"],
  ["/app/", "no-cache"],
])("%s has Cache-Control: %s", async (url, cacheControl) => {
  await server.api.get(url).expect(200).expect("Cache-Control", cacheControl);
});

test("a link to a screen gets the app's page", async () => {
  await server.api
    .get("/app/orders/1?from=mail")
    .expect("Content-Type", /html/)
    .expect(200, FILES["index.html"]);
});

test("a missing asset is a 404 instead of the app's page", async () => {
  await server.api.get("/app/assets/main.old.js").expect(404);
});

test("the content policy allows only the app's own scripts", async () => {
  await server.api
    .get("/app/")
    .expect("Content-Security-Policy", /default-src 'none';script-src 'self';/);
});

test("the privacy page names the lab, as text", async () => {
  const lab = await createLabMember(server);
  await lab.api
    .put("/lab")
    .send({ name: "Last & <Awl>", contact: "hello@example.test" })
    .expect(200);

  const { text } = await server.api.get("/privacy").expect(200);

  expect(text).toContain("Last &amp; &lt;Awl&gt;");
  expect(text).toContain("hello@example.test");
});
