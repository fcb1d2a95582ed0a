import type { OrderDetail } from "@solewright/domain";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useIsOnline } from "../../../../core/connectivity/use-is-online";
import { useDamagedOutboxKeys, useOutboxItems } from "../../../../core/outbox";

/** At the top of the order, because the item itself can be outside the viewport. */
export function OutboxAlerts({
  order,
}: {
  readonly order: OrderDetail;
}): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const { outbox } = useSession();
  const isOnline = useIsOnline();
  const items = useOutboxItems(order);
  const refusedItem = items.find(({ status }) => status === "parked");
  const waitingItems = items.filter(({ status }) => status === "waiting");
  const damagedKeys = useDamagedOutboxKeys(order.id);
  return (
    <>
      {refusedItem && (
        <Notice
          tone="danger"
          message={t(`outbox.refusedAlert.${refusedItem.type}`)}
        />
      )}
      {!isOnline && !refusedItem && waitingItems.length > 0 && (
        <Notice
          tone="warning"
          icon={Clock}
          message={
            waitingItems.length === 1
              ? t(`outbox.waitingAlert.${waitingItems[0].type}`)
              : t("outbox.waitingAlert.several", {
                  itemCount: waitingItems.length,
                })
          }
        />
      )}
      {damagedKeys.map((key) => (
        <Notice
          key={key}
          tone="danger"
          message={t("outbox.damaged")}
          action={{
            label: t("common:discard"),
            onPress: () => outbox.discardItem(key),
          }}
        />
      ))}
    </>
  );
}
