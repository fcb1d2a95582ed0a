export type { OutboxFollowUp, OutboxItem, OutboxPhoto } from "./outbox-item";
export { listPhotos } from "./outbox-item";
export * from "./use-outbox";
