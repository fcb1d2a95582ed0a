import { ServiceError } from "@solewright/domain";
import type { ComponentType } from "react";
import { create } from "zustand";
import type { RootNavigatorProps } from "./root-navigator";

interface RootNavigatorModule {
  readonly RootNavigator?: ComponentType<RootNavigatorProps>;
  readonly loadError?: ServiceError;
}

export const useRootNavigatorModule = create<RootNavigatorModule>(() => ({}));

/**
 * Loads the signed-in screens, which browsers get as a separate chunk.
 * `React.lazy` would hold its fallback for 300 ms and cannot retry a failed load.
 */
export function loadRootNavigator(): void {
  import(/* webpackChunkName: "signed-in" */ "./root-navigator").then(
    ({ RootNavigator }) =>
      useRootNavigatorModule.setState({ RootNavigator }, true),
    (error) => {
      console.error("Could not load the signed-in screens", error);
      useRootNavigatorModule.setState({
        loadError: new ServiceError("unreachable"),
      });
    },
  );
}
