/** @jest-environment node */
import { QueryObserver } from "@tanstack/react-query";
import { createMemoryDevice } from "../../../../../dev/memory-device";
import { createQueryClient, refreshOrder } from "../query-client";
import { persistQueries } from "../query-persistence";

jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

const queryKey = ["order", "1"];

/** Runs `fillCache` on a persisted client and returns the client of the next launch. */
async function relaunchAfter(fillCache) {
  const device = createMemoryDevice();
  const firstClient = createQueryClient();
  const persistence = await persistQueries(firstClient, device, "queries");
  await fillCache(firstClient);
  await jest.advanceTimersByTimeAsync(1000);
  await persistence.close();

  const secondClient = createQueryClient();
  await persistQueries(secondClient, device, "queries");
  return secondClient;
}

it("restores the last known record even when its refetch failed", async () => {
  const client = await relaunchAfter(async (firstClient) => {
    firstClient.setQueryData(queryKey, { status: "shipped" });
    await firstClient.prefetchQuery({
      queryKey,
      queryFn: () => Promise.reject(new Error("Failed")),
      staleTime: 0,
      retry: false,
    });
  });

  expect(client.getQueryState(queryKey)).toMatchObject({
    data: { status: "shipped" },
    error: null,
  });
});

it("does not store search results", async () => {
  const client = await relaunchAfter((firstClient) =>
    firstClient.prefetchQuery({
      queryKey,
      queryFn: () => [],
      meta: { isTransient: true },
    }),
  );

  expect(client.getQueryData(queryKey)).toBeUndefined();
});

it("stores nothing once closed", async () => {
  const device = createMemoryDevice();
  const client = createQueryClient();
  const persistence = await persistQueries(client, device, "queries");
  await persistence.close();
  client.setQueryData(queryKey, { status: "shipped" });

  await persistence.saveGroup("order");

  expect(device.blobs.size).toBe(0);
});

it("fetches again when a change arrives during the first request", async () => {
  const client = createQueryClient();
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce("before the change")
    .mockResolvedValue("after the change");
  new QueryObserver(client, { queryKey, queryFn }).subscribe(jest.fn());

  await refreshOrder(client, "1");

  expect(client.getQueryData(queryKey)).toBe("after the change");
});
