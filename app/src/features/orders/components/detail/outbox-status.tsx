import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  layoutStyles,
  Notice,
  requestConfirmation,
  Row,
} from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useIsOnline } from "../../../../core/connectivity/use-is-online";
import { describeError } from "../../../../core/i18n/error-messages";
import { useOutboxItemError, type OutboxItem } from "../../../../core/outbox";
import { space } from "../../../../theme/tokens";

interface OutboxStatusProps {
  readonly item: OutboxItem;
  /** The order's unsent items, in sending order. */
  readonly queue: readonly OutboxItem[];
}

function RefusedStatus({
  item,
}: Pick<OutboxStatusProps, "item">): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const { outbox } = useSession();

  async function discardIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("outbox.discardTitle"),
      message: t("outbox.discardMessage"),
      confirmLabel: t("common:discard"),
      isDestructive: true,
    });
    if (isConfirmed) outbox.discardItem(item.key);
  }

  return (
    <View style={styles.refusal}>
      <Notice
        tone="danger"
        message={t("outbox.refused", { reason: item.parkedReason })}
      />
      <Row wraps>
        <Button
          variant="danger"
          isCompact
          label={t("common:discard")}
          onPress={() => void discardIfConfirmed()}
          style={layoutStyles.grow}
        />
        <Button
          variant="outlined"
          isCompact
          label={t("common:retry")}
          onPress={() => outbox.retryItem(item.key)}
          style={layoutStyles.grow}
        />
      </Row>
    </View>
  );
}

export function OutboxStatus({ item, queue }: OutboxStatusProps): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const { outbox } = useSession();
  const isOnline = useIsOnline();
  const error = useOutboxItemError(item.key);
  const waitingProps = { tone: "warning", icon: Clock } as const;

  if (item.status === "parked") return <RefusedStatus item={item} />;
  if (queue[0].status === "parked")
    return <Notice {...waitingProps} message={t("outbox.waitingBehind")} />;
  if (!isOnline)
    return <Notice {...waitingProps} message={t("outbox.waitingOffline")} />;
  if (error) {
    return (
      <Notice
        {...waitingProps}
        message={t("outbox.waitingAfterFailure", {
          reason: describeError(error),
        })}
        action={{
          label: t("common:retry"),
          onPress: () => outbox.retryItem(item.key),
        }}
      />
    );
  }
  return (
    <AppText variant="label" color="muted">
      {t("outbox.sending")}
    </AppText>
  );
}

const styles = StyleSheet.create({ refusal: { gap: space.sm } });
