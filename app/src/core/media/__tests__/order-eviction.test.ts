/** @jest-environment node */
import { QueryObserver } from "@tanstack/react-query";
import { createMemoryDevice } from "../../../../../dev/memory-device";
import { createQueryClient } from "../../query/query-client";
import { MAX_QUERIES_PER_GROUP } from "../../query/query-persistence";
import { createMediaCache } from "../media-cache";
import { startOrderEviction } from "../order-eviction";

jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

let queryClient;
let mediaCache;

beforeEach(() => {
  const { files } = createMemoryDevice();
  const api = {
    downloadMedia: (_id, _size, path) => files.writeText(path, "photo"),
  };
  queryClient = createQueryClient();
  mediaCache = createMediaCache(api, files, "media");
  startOrderEviction(queryClient, mediaCache);
});

async function openOrder(orderId) {
  queryClient.setQueryData(["order", orderId], { id: orderId });
  const media = { id: "photo", orderId, mime: "image/jpeg" };
  const path = await mediaCache.fetchMedia(media, "thumb");
  queryClient.setQueryData(["image-uri", orderId, media.id, "thumb"], path);
  await jest.advanceTimersByTimeAsync(1);
}

/** Resolves to the ids of the opened orders. */
async function fillCache() {
  const orderIds = Array.from(
    { length: MAX_QUERIES_PER_GROUP },
    (_, index) => `later-${index}`,
  );
  for (const orderId of orderIds) await openOrder(orderId);
  return orderIds;
}

it("keeps the files of only the most recently opened orders", async () => {
  await openOrder("first");

  const laterIds = await fillCache();

  expect(await mediaCache.listOrderIds()).toEqual(laterIds);
});

it("drops the display URIs of an evicted order", async () => {
  await openOrder("first");

  await fillCache();

  expect(
    queryClient.getQueriesData({ queryKey: ["image-uri", "first"] }),
  ).toEqual([]);
});

it("keeps the files of an order that a screen shows", async () => {
  await openOrder("first");
  const options = { queryKey: ["order", "first"] };
  new QueryObserver(queryClient, options).subscribe(jest.fn());

  await fillCache();

  expect(await mediaCache.listOrderIds()).toContain("first");
});

it("removes at start-up the files of an order that is no longer cached", async () => {
  await openOrder("first");

  startOrderEviction(createQueryClient(), mediaCache);
  await jest.advanceTimersByTimeAsync(1);

  expect(await mediaCache.listOrderIds()).toEqual([]);
});
