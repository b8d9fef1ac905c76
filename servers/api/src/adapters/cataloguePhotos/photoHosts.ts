/** An entry of `allowedHosts` is `host`, `host:port`, or `*.domain` for every subdomain. */
export function isAllowedPhotoUrl(url: string, allowedHosts: readonly string[]): boolean {
  const parsedUrl = URL.parse(url);
  if (parsedUrl?.protocol !== 'http:' && parsedUrl?.protocol !== 'https:') return false;
  const { hostname, port, protocol } = parsedUrl;
  const hostWithPort = `${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`;
  return allowedHosts.some(entry => {
    const pattern = entry.toLowerCase();
    const host = /:\d+$/.test(pattern) ? hostWithPort : hostname;
    return pattern.startsWith('*.') ? host.endsWith(pattern.slice(1)) : host === pattern;
  });
}
