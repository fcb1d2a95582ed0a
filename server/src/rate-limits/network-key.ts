import ipaddr from "ipaddr.js";

/** An IPv6 subscriber controls a whole /64 network, so its addresses share one key. */
export function toNetworkKey(ipAddress = ""): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString();
}
