import type { SentInvitation } from "@solewright/domain";
import type { SolewrightApi } from "../../app/src/core/api/solewright-api";
import type { Inbox } from "../inbox";
import type { MemoryDevice } from "../memory-device";

/** What a script needs to act as any user, on the real server or the in-memory backend alike. */
export interface BackendDriver<Client extends SolewrightApi = SolewrightApi> {
  readonly inbox: Inbox;
  readonly createClient: (device: MemoryDevice) => Client;
  readonly inviteLabMember: (email: string) => Promise<SentInvitation>;
}
