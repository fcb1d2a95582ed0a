import type { OrderDetail } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useDamagedOutboxKeys, useOutboxItems } from "../../../../core/outbox";

/** At the top of the order, because the item itself can be far below the fold. */
export function OutboxAlerts({
  order,
}: {
  readonly order: OrderDetail;
}): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const { outbox } = useSession();
  const refusedItem = useOutboxItems(order).find(
    ({ status }) => status === "parked",
  );
  const damagedKeys = useDamagedOutboxKeys(order.id);
  return (
    <>
      {refusedItem && (
        <Notice
          tone="danger"
          message={t(`outbox.refusedAlert.${refusedItem.type}`)}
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
