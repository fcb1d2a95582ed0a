import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServerAction } from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useOutboxItems } from "../../../../core/outbox";
import { FollowUpsCard, QueuedFollowUp } from "../../../follow-ups";
import type { KnownOrder } from "../../hooks/use-known-order";
import { useOrderWrite } from "../../hooks/use-order-write";
import { usePhotoViewer } from "./order-photo-viewer";
import { OutboxStatus } from "./outbox-status";

interface FollowUpsSectionProps {
  readonly order: KnownOrder;
  readonly onMarkRead?: () => void;
  readonly children?: ReactNode;
}

/** The order's sent follow-ups, then those still on this device. */
export function FollowUpsSection({
  order,
  onMarkRead,
  children,
}: FollowUpsSectionProps): ReactElement {
  const { t } = useTranslation(["followUps", "common"]);
  const { api } = useSession();
  const queue = useOutboxItems(order);
  const queuedFollowUps = queue.filter((item) => item.type === "follow_up");
  const openPhoto = usePhotoViewer(order.id);
  const completeWrite = useOrderWrite(order.id);
  const { runTask } = useServerAction();

  function deleteFollowUp(followUpId: string): void {
    runTask(() => completeWrite(api.deleteFollowUp(order.id, followUpId)), {
      title: t("delete.title"),
      message: t("delete.message"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
    });
  }

  return (
    <FollowUpsCard
      order={order}
      isLoaded={!order.isPartial}
      hasQueuedFollowUp={queuedFollowUps.length > 0}
      onOpenPhoto={openPhoto}
      onDelete={deleteFollowUp}
      onMarkRead={onMarkRead}
    >
      {queuedFollowUps.map((item) => (
        <Fragment key={item.key}>
          <QueuedFollowUp followUp={item.followUp} createdAt={item.createdAt} />
          <OutboxStatus item={item} queue={queue} />
        </Fragment>
      ))}
      {children}
    </FollowUpsCard>
  );
}
