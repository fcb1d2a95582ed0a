export { AddFollowUpSheet } from "./components/add-follow-up-sheet";
export { FollowUpsCard } from "./components/follow-ups-card";
export { QueuedFollowUp } from "./components/queued-follow-up";
export { useRemainingFileCount } from "./hooks/use-remaining-file-count";
