import { createContext, type RefObject } from "react";
import type { ScrollView } from "react-native";

/** The scroll view of the nearest `ScrollBody`. */
export const ScrollRefContext = createContext<RefObject<ScrollView | null>>({
  current: null,
});
