import ipaddr from 'ipaddr.js';

/** Decides whether the page fetcher may connect to an IP address and port. The entry point supplies it. */
export type AddressRule = (address: string, port: number) => boolean;

const GLOBAL_IPV6_RANGE = ipaddr.IPv6.parseCIDR('2000::/3');

/** False for loopback, private, link-local, multicast and reserved addresses, also when IPv6 wraps them. */
export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress instanceof ipaddr.IPv6 && !parsedAddress.match(GLOBAL_IPV6_RANGE)) return false;
  return parsedAddress.range() === 'unicast';
}

/** True for an http or https URL that carries no credentials. */
export function isHttpUrl(url: string): boolean {
  if (!URL.canParse(url)) return false;
  const { protocol, username, password } = new URL(url);
  return ['http:', 'https:'].includes(protocol) && !username && !password;
}
