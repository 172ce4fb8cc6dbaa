import type { DiscoveredServer } from '../domain/profiles';

export type Unsubscribe = () => void;
export type DiscoveryError = 'permissionDenied' | 'scanFailed';

export interface Discovery {
  start: () => void;
  stop: () => void;
  /** May report the same server repeatedly. */
  onFound: (listener: (server: DiscoveredServer) => void) => Unsubscribe;
  onLost: (listener: (serverName: string) => void) => Unsubscribe;
  onError: (listener: (error: DiscoveryError) => void) => Unsubscribe;
}

export interface TokenStore {
  getToken: (profileId: string) => Promise<string | null>;
  setToken: (profileId: string, token: string) => Promise<void>;
  deleteToken: (profileId: string) => Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText: () => Promise<string>;
}

export interface FileTransfer {
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

/** The capabilities that a browser or a test cannot supply. The entry point passes them in. */
export interface Services {
  discovery: Discovery;
  tokenStore: TokenStore;
  fileTransfer: FileTransfer;
  openSystemSettings: () => Promise<void>;
}
