import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 7;

/**
 * Returns the key under which throttles count the caller: its IPv4 address, or its IPv6 /56 prefix, because one
 * subscriber can use any address in that. `request.ip` follows X-Forwarded-For only through TRUST_PROXY.
 */
export function getClientAddress({ ip = '' }) {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.toByteArray().slice(0, IPV6_PREFIX_BYTES).join(':');
}
