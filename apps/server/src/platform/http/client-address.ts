import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What a limit per client counts by. One IPv6 subscriber has a whole /64 to choose from. */
export function clientAddressOf({ ip }: FastifyRequest) {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.toByteArray().slice(0, 8).join();
}
