import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from "@react-navigation/native";
import { useCallback } from "react";
import { useIsWide } from "../../../components";
import { useRootNavigation } from "../../../core/routes";

type ListRoutes = { List: { readonly orderId?: string } | undefined };

export interface OrderSelection {
  readonly selectedId: string | undefined;
  /** Selects the order beside the list, or pushes its screen on a phone. */
  readonly openOrder: (orderId: string) => void;
  readonly clearSelection: () => void;
}

/** The selection is the route's `orderId` parameter, so it survives a reload. */
export function useOrderSelection(): OrderSelection {
  const navigation = useNavigation<NavigationProp<ListRoutes>>();
  const rootNavigation = useRootNavigation();
  const isWide = useIsWide();

  return {
    selectedId: useRoute<RouteProp<ListRoutes>>().params?.orderId,
    openOrder: useCallback(
      (orderId) =>
        isWide
          ? navigation.setParams({ orderId })
          : rootNavigation.navigate("OrderDetail", { orderId }),
      [isWide, navigation, rootNavigation],
    ),
    clearSelection: () => navigation.setParams({ orderId: undefined }),
  };
}
