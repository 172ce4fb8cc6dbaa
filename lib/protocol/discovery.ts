/** The mDNS service `_scoreboard._tcp`, without the underscores that the libraries add. */
export const MDNS_SERVICE = { type: 'scoreboard', protocol: 'tcp' } as const;
export const MDNS_VERSION_KEY = 'version';
export const DEFAULT_PORT = 8765;
