import type { ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";
import { colors } from "../../theme/tokens";

export function BrandMark({ size }: { readonly size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.action} />
      <G transform="translate(48 48) rotate(24) scale(0.82) translate(-48 -48)">
        <Path
          fill={colors.onDark}
          d="M51 6C62 6 68 18 67 31C66 42 60 48 60 58C60 66 62 71 61 78C60 86 54 90 47 90C39 90 35 85 35 77C35 66 34 58 32 48C27 28 36 6 51 6Z"
        />
        <Path
          fill="none"
          stroke={colors.action}
          strokeWidth={3.5}
          strokeLinecap="round"
          d="M66 44C51 47 49 64 63 70M69 33C39 36 37 72 64 80"
        />
      </G>
    </Svg>
  );
}
