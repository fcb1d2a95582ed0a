import { Linking } from "react-native";
import { showFailure } from "../../../components";
import { useAppServices } from "../../../core/app-services";

export function useOpenPrivacyPage(): () => void {
  const { serverUrl } = useAppServices();
  return () => void Linking.openURL(`${serverUrl}/privacy`).catch(showFailure);
}
