import type { User } from "@solewright/domain";
import { useStore } from "zustand";
import { createRequiredContext } from "../required-context";
import type { UserSession } from "./user-session";

export const [SessionProvider, useSession] =
  createRequiredContext<UserSession>("SessionProvider");

export function useCurrentUser(): User {
  return useStore(useSession().userStore);
}
