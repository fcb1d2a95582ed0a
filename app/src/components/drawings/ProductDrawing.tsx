import type { Product } from "@solewright/domain";
import type { ReactElement } from "react";
import Svg from "react-native-svg";
import { colors } from "../../theme/tokens";
import { LineArt } from "./FootDrawing";
import { PRODUCT_PATHS } from "./product-paths";

interface ProductDrawingProps {
  readonly product: Product;
  readonly size: number;
  readonly color?: string;
}

export function ProductDrawing({
  product,
  size,
  color = colors.action,
}: ProductDrawingProps): ReactElement {
  const { transform, ...paths } = PRODUCT_PATHS[product];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <LineArt
        paths={paths}
        color={color}
        strokeWidth={2}
        transform={transform}
      />
    </Svg>
  );
}
