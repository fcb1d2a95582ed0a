import { isIPv4 } from "node:net";

/** True for a loopback address or a Unix socket directory: traffic to it stays on this machine. */
export function isLocalHost(host: string): boolean {
  return (
    host.startsWith("/") ||
    ["localhost", "::1", "[::1]"].includes(host.toLowerCase()) ||
    (isIPv4(host) && host.startsWith("127."))
  );
}
