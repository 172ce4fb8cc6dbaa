import { io, type Socket } from 'socket.io-client';
import type { Address } from '../domain/address';
import type { Credentials } from '../protocol/events';

/** Returns a socket that has not connected yet. */
export type SocketFactory = (address: Address, credentials: Credentials) => Socket;

/** A socket serves one attempt: a reused one replays its buffered commands after reconnecting. */
export const createSocket: SocketFactory = ({ host, port }, credentials) =>
  io(`http://${host}:${port}`, {
    auth: credentials,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnection: false,
  });
