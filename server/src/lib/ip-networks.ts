import ipaddr from 'ipaddr.js';

// One subscriber holds a whole /64, and can send from any address in it.
const IPV6_PREFIX_LENGTH = 64;

/** Returns what a limit per IP address counts by: an IPv4 address, or the network of an IPv6 address. */
export function getIpNetwork(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/${IPV6_PREFIX_LENGTH}`).toString();
}
