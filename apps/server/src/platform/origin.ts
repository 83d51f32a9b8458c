import { isIPv6 } from 'node:net';
import os from 'node:os';

const ALL_INTERFACES = ['0.0.0.0', '::'];

export const isLoopback = (host: string) => /^(localhost|127\.[\d.]+|\[?::1\]?)$/.test(host);

export const NEEDS_HTTPS = 'must start with https://, unless it is a loopback address';

export function isPrivateInTransit(url: string) {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || isLoopback(hostname);
}

const networkAddress = () =>
  Object.values(os.networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

/** An address at which others can reach a server that listens on `host`. */
export function originOf(host: string, port: number) {
  const name = ALL_INTERFACES.includes(host) ? (networkAddress() ?? '127.0.0.1') : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}
