import Download from "lucide-react-native/icons/download";
import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { useServerAction } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useDevice } from "../../../core/device";
import { useKnownOrder, type OrderAction } from "../../orders";

const EXPORTS = {
  workTicket: {
    icon: Printer,
    suffix: "-ticket.html",
    mime: "text/html",
    apiMethod: "downloadWorkTicket",
    exporterMethod: "printPage",
  },
  downloadAll: {
    icon: Download,
    suffix: ".zip",
    mime: "application/zip",
    apiMethod: "downloadOrderArchive",
    exporterMethod: "saveFile",
  },
} as const;

/** Downloads the export afresh, because follow-ups change it, and hands it to the system. */
export function useExportAction(
  orderId: string,
  exportName: keyof typeof EXPORTS,
): OrderAction {
  const { t } = useTranslation("lab");
  const { api, mediaCache } = useSession();
  const { exporter } = useDevice();
  const { data: order } = useKnownOrder(orderId);
  const { isBusy, runTask } = useServerAction();
  const { icon, suffix, mime, apiMethod, exporterMethod } = EXPORTS[exportName];

  async function exportOrder(): Promise<void> {
    const fileName = `${order?.number}${suffix}`;
    const path = `${mediaCache.getOrderDirectory(orderId)}/${fileName}`;
    await api[apiMethod](orderId, path);
    await exporter[exporterMethod]({ path, fileName, mime });
  }

  return {
    label: t(exportName),
    icon,
    isBusy,
    onPress: () => runTask(exportOrder),
  };
}
