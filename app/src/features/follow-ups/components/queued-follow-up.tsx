import type { Timestamp } from "@solewright/domain";
import type { ReactElement } from "react";
import { useCurrentUser } from "../../../core/auth/use-session";
import type { OutboxFollowUp } from "../../../core/outbox";
import { FollowUpEntry } from "./follow-up-entry";

interface QueuedFollowUpProps {
  readonly followUp: OutboxFollowUp;
  readonly createdAt: Timestamp;
}

/** A follow-up that is still in this device's outbox. */
export function QueuedFollowUp({
  followUp,
  createdAt,
}: QueuedFollowUpProps): ReactElement {
  const { displayName, role } = useCurrentUser();
  return (
    <FollowUpEntry
      followUp={{
        ...followUp,
        authorName: displayName,
        authorRole: role,
        createdAt,
      }}
      photos={followUp.photos.map(({ id, replacesSlot, path }) => ({
        id,
        replacesSlot,
        image: { path },
      }))}
    />
  );
}
