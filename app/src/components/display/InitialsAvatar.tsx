import type { ReactElement } from "react";
import { metrics, tones, type Tone } from "../../theme/tokens";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

const AVATAR_TONES = ["action", "success", "warning"] as const;

interface InitialsAvatarProps {
  readonly name: string;
  readonly size?: number;
}

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [letters.shift(), letters.pop()].join("").toUpperCase();
}

function getAvatarTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

export function InitialsAvatar({
  name,
  size = metrics.touchTarget,
}: InitialsAvatarProps): ReactElement {
  const tone = getAvatarTone(name);
  return (
    <IconTile tone={tone} size={size}>
      <AppText
        variant="heading"
        color={tones[tone].foreground}
        allowFontScaling={false}
        style={{ fontSize: Math.max(13, size / 3), lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </IconTile>
  );
}
