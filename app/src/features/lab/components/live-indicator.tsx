import Radio from "lucide-react-native/icons/radio";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Pill } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useIsOnline } from "../../../core/connectivity/use-is-online";

export function LiveIndicator(): ReactElement {
  const { t } = useTranslation("lab");
  const isOnline = useIsOnline();
  const { isLive } = useStore(useSession().live.store);

  if (isLive)
    return <Pill tone="success" icon={Radio} label={t("connection.live")} />;
  return isOnline ? (
    <Pill tone="warning" icon={RefreshCw} label={t("connection.connecting")} />
  ) : (
    <Pill tone="warning" icon={WifiOff} label={t("connection.offline")} />
  );
}
