import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { colors } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { layoutStyles } from "../layout/layout-styles";
import { Row } from "../layout/Row";
import { useAnnouncement } from "../states/use-announcement";

interface InlineErrorProps {
  readonly id?: string;
  readonly message: string | undefined;
}

export function InlineError({
  id,
  message,
}: InlineErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row id={id} role="alert" gap="xs">
      <CircleAlert size={16} color={colors.danger} />
      <AppText variant="label" color="danger" style={layoutStyles.fill}>
        {message}
      </AppText>
    </Row>
  );
}
