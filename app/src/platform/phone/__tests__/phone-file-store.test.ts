import {
  fakeDisk,
  moveAppContainer,
  resetNativeFs,
} from "../../../../../dev/phone/fake-native-fs";
import { convertUriToPath } from "../file-paths";
import { phoneFileStore as files } from "../phone-file-store";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/phone/fake-native-fs"),
);

const DOWNLOAD = {
  url: "https://lab.test/media/1",
  headers: { Authorization: "Bearer token" },
  path: "user/cache/1.jpg",
  timeoutMs: 1000,
};

function mockResponse(status, body) {
  return jest
    .spyOn(globalThis, "fetch")
    .mockImplementation(async () => new Response(body, { status }));
}

describe.each(["ios", "android"])("file store on %s", (platform) => {
  beforeEach(() => resetNativeFs(platform));
  afterEach(() => jest.restoreAllMocks());

  it("creates parent directories for a write", async () => {
    await files.writeText("user/drafts/1.json", "Fuß 足");

    expect(await files.readText("user/drafts/1.json")).toBe("Fuß 足");
  });

  it("excludes every stored file from backups", async () => {
    mockResponse(200, "photo");
    await files.writeText("settings.json", "{}");
    await files.copy("settings.json", "user/copy.json");
    await files.download(DOWNLOAD);

    const flags = fakeDisk.listFiles().map((path) => fakeDisk.isBackedUp(path));
    expect(flags).toEqual([false, false, false]);
  });

  it("lists direct children only", async () => {
    await files.writeText("user/drafts/1.json", "");
    await files.writeText("user/outbox.json", "");

    const names = await files.listDirectory("user");
    expect(names.sort()).toEqual(["drafts", "outbox.json"]);
  });

  it("lists a missing directory as empty", async () => {
    expect(await files.listDirectory("user")).toEqual([]);
  });

  it("tolerates two concurrent removals of one tree", async () => {
    await files.writeText("user/drafts/1.json", "");

    await Promise.all([files.remove("user"), files.remove("user")]);

    expect(await files.exists("user")).toBe(false);
  });

  it("rejects a write on a full disk", async () => {
    fakeDisk.isFull = true;

    await expect(files.writeText("1.json", "{}")).rejects.toThrow();
  });

  it("finds a file after the app container moves", async () => {
    await files.writeText("user/1.jpg", "photo");
    moveAppContainer();

    const path = convertUriToPath(await files.getDisplayUri("user/1.jpg"));
    expect(fakeDisk.getFile(path).toString()).toBe("photo");
  });

  it("builds a multipart part with an encoded uri, a name and a type", async () => {
    await files.writeText("user/Fuß 1.pdf", "scan");

    expect(
      await files.getUploadPart("user/Fuß 1.pdf", "application/pdf"),
    ).toEqual({
      uri: expect.stringMatching(/^file:\/\/\/\S+\/user\/Fu%C3%9F%201\.pdf$/),
      name: "upload",
      type: "application/pdf",
    });
  });

  it("rejects a multipart part for a missing file", async () => {
    await expect(files.getUploadPart("1.jpg", "image/jpeg")).rejects.toThrow(
      "No file at 1.jpg",
    );
  });

  it("sends the request headers with a download", async () => {
    const fetchMock = mockResponse(200, "photo");

    await files.download(DOWNLOAD);

    expect(fetchMock).toHaveBeenCalledWith(DOWNLOAD.url, {
      headers: DOWNLOAD.headers,
    });
  });

  it("replaces a file under concurrent downloads", async () => {
    await files.writeText(DOWNLOAD.path, "old");
    mockResponse(200, "new");

    await Promise.all([files.download(DOWNLOAD), files.download(DOWNLOAD)]);

    expect(await files.readText(DOWNLOAD.path)).toBe("new");
    expect(fakeDisk.listFiles()).toHaveLength(1);
  });

  it("returns an error body without storing it", async () => {
    mockResponse(401, "expired");

    const response = await files.download(DOWNLOAD);

    expect(response).toEqual({ status: 401, errorBody: "expired" });
    expect(fakeDisk.listFiles()).toEqual([]);
  });

  it("rejects an interrupted download and leaves no partial file", async () => {
    mockResponse(
      200,
      new ReadableStream({
        pull: (stream) => stream.error(new Error("reset")),
      }),
    );

    await expect(files.download(DOWNLOAD)).rejects.toThrow();

    expect(fakeDisk.listFiles()).toEqual([]);
  });
});
