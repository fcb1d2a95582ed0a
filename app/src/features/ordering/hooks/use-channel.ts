import type { Channel } from "@solewright/domain";
import { useCurrentUser } from "../../../core/auth/use-session";

export function useChannel(): Channel {
  return useCurrentUser().role === "patient" ? "direct" : "clinic";
}
