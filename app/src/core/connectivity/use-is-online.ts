import { useStore } from "zustand";
import { useAppServices } from "../app-services";

export function useIsOnline(): boolean {
  return useStore(
    useAppServices().connectivity.store,
    ({ isOnline }) => isOnline,
  );
}
