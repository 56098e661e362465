import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/**
 * Returns the key for limits per address. Each trusted proxy appends its peer to X-Forwarded-For; any
 * earlier entries come from the client and are ignored.
 */
export function getClientAddress(c: Context, trustedProxyCount: number): string {
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwardedAddresses, getConnInfo(c).remote.address ?? ''];
  const clientHop = hops[Math.max(0, hops.length - 1 - trustedProxyCount)].trim();
  if (!ipaddr.isValid(clientHop)) return 'unknown';
  const address = ipaddr.process(clientHop);
  if (address.kind() === 'ipv4') return address.toString();
  // One IPv6 subscriber controls a whole /64.
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
