import { sendUploadForm } from "../multipart-upload";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startUnansweredUpload() {
  const sendRequest = jest.fn(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener("abort", () => reject(new Error("Aborted"))),
      ),
  );
  const upload = sendUploadForm(sendRequest, "/media", new FormData());
  return { upload, request: sendRequest.mock.calls[0][0] };
}

it("declares a multipart content type, which Android requires", () => {
  expect(startUnansweredUpload().request.headers["Content-Type"]).toBe(
    "multipart/form-data",
  );
});

it("fails an upload that the server never answers", async () => {
  const { upload } = startUnansweredUpload();

  jest.advanceTimersByTime(60_000);

  await expect(upload).rejects.toMatchObject({ code: "unreachable" });
});

it("lets a slow upload run while it makes progress", () => {
  const { request } = startUnansweredUpload();

  for (let step = 1; step <= 10; step++) {
    jest.advanceTimersByTime(50_000);
    request.onUploadProgress({ progress: step / 10 });
  }

  expect(request.signal.aborted).toBe(false);
});
