import { isIP } from 'node:net';

const NAMED_ADDRESS_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isUrl(text: string, protocols: string[]): boolean {
  const url = URL.parse(text);
  return url !== null && protocols.includes(url.protocol) && url.hostname !== '';
}

export function isHttpUrl(text: string): boolean {
  return isUrl(text, ['http:', 'https:']);
}

export function isHttpOrigin(text: string): boolean {
  if (!isHttpUrl(text)) return false;
  const { href, origin } = new URL(text);
  return href === `${origin}/`;
}

export function isSmtpUrl(text: string): boolean {
  return isUrl(text, ['smtp:', 'smtps:']);
}

export function isAddressRange(text: string): boolean {
  if (NAMED_ADDRESS_RANGES.includes(text)) return true;
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}
