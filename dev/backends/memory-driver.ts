import { createMemoryApi, type MemoryApi } from "../memory-api/memory-api";
import type { MemoryBackend } from "../memory-api/memory-backend";
import type { BackendDriver } from "./backend-driver";

export function createMemoryDriver(
  backend: MemoryBackend,
): BackendDriver<MemoryApi> {
  return {
    inbox: backend.inbox,
    inviteLabMember: backend.inviteLabMember,
    createClient: (device) => createMemoryApi({ backend, device }),
  };
}
