import { DEFAULT_PORT } from '../protocol/discovery';
import { isInRange, normalizeTypedText, parseInteger, type ParseResult } from './numbers';

export interface Address {
  host: string;
  port: number;
}

export type AddressResult =
  { ok: true; address: Address } | { ok: false; field: 'host' | 'port'; message: string };

const PORT_RANGE = { min: 1, max: 65_535 };
const MAX_HOST_LENGTH = 253;
const HOSTNAME_LABEL = /^[a-z\d_]([a-z\d_-]{0,61}[a-z\d_])?$/;

function rejectHost(message: string) {
  return { ok: false, field: 'host', message } as const;
}

function parseIpv4(labels: string[]): ParseResult<string> {
  if (labels.length !== 4 || !labels.every((label) => /^\d+$/.test(label))) {
    return rejectHost('An IP address has four numbers, like 192.168.1.20.');
  }
  // Converting to numbers removes leading zeros, which some resolvers read as octal.
  const octets = labels.map(Number);
  if (octets.some((octet) => octet > 255)) {
    return rejectHost('Each number in an IP address is 255 or less.');
  }
  return { ok: true, value: octets.join('.') };
}

function parseHost(text: string): ParseResult<string> {
  if (text === '') return rejectHost('Enter the IP address or name of the computer.');
  if (/\s/.test(text)) return rejectHost('An address has no spaces in it.');

  const labels = text.split('.');
  if (labels.includes('')) return rejectHost('A dot needs a number or word on both sides.');
  // URL parsers treat a host as IPv4 whenever its last label is a decimal or hexadecimal number.
  if (/(^|\.)(\d+|0x[\da-f]*)$/.test(text) || /^(\d+\.){3}[^.]+$/.test(text)) {
    return parseIpv4(labels);
  }
  if (!labels.every((label) => HOSTNAME_LABEL.test(label))) {
    return rejectHost('A name has only letters, digits and dots, with hyphens inside words.');
  }
  return { ok: true, value: text };
}

/** Parses the two address fields. A port inside `hostText` takes precedence over `portText`. */
export function parseAddress(hostText: string, portText: string): AddressResult {
  const typedText = normalizeTypedText(hostText);
  if (typedText.length > MAX_HOST_LENGTH) return rejectHost('That address is too long.');

  const text = typedText
    .toLowerCase()
    .replace(/[,。]/g, '.')
    .replace(/\s*([.:/])\s*/g, '$1')
    .replace(/^(http|ws):\/\//, '')
    .replace(/[./]+$/, '');
  if (text.includes('://')) return rejectHost('Leave out the part up to and including “://”.');
  if (text.includes('/')) return rejectHost('Leave out the “/” and everything after it.');

  const [hostPart = '', embeddedPort, ...extraParts] = text.split(':');
  if (extraParts.length > 0) return rejectHost('Use an IPv4 address, like 192.168.1.20.');

  const host = parseHost(hostPart.replace(/\.$/, ''));
  if (!host.ok) return rejectHost(host.message);

  const port = parseInteger(embeddedPort || portText.trim() || String(DEFAULT_PORT), PORT_RANGE);
  if (!port.ok) {
    const message = `The port is a number from ${PORT_RANGE.min} to ${PORT_RANGE.max}.`;
    return { ok: false, field: embeddedPort ? 'host' : 'port', message };
  }
  return { ok: true, address: { host: host.value, port: port.value } };
}

/** True when `address` is in the form that `parseAddress` returns, and so safe to connect to. */
export function isValidAddress({ host, port }: Address): boolean {
  if (!Number.isInteger(port) || !isInRange(port, PORT_RANGE)) return false;
  const result = parseAddress(host, String(port));
  return result.ok && result.address.host === host;
}

export function isSameAddress(first: Address, second: Address): boolean {
  return first.host === second.host && first.port === second.port;
}

export function formatAddress({ host, port }: Address): string {
  return port === DEFAULT_PORT ? host : `${host}:${port}`;
}
