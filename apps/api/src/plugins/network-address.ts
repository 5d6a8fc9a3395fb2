import ipaddr from 'ipaddr.js';

/** One household gets a whole IPv6 /64, so that counts as one network. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return String(
    parsed.kind() === 'ipv4' ? parsed : ipaddr.IPv6.networkAddressFromCIDR(`${parsed}/64`),
  );
}

/** Whom rate limits count. Unless told otherwise, only a proxy on this machine is believed. */
export function networkAddressOf(request: Request, peer: string, trustProxy?: boolean): string {
  const trusted =
    trustProxy ?? (ipaddr.isValid(peer) && ipaddr.process(peer).range() === 'loopback');
  // The proxy appends the address that it saw; anything before that is the client's own claim.
  const forwarded = trusted && request.headers.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return networkOf(forwarded || peer);
}
