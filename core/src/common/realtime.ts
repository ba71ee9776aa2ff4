/** A frame that the server sends on /ws. It carries ids only; the app refetches the resource. */
export type RealtimeEvent =
  | { event: 'invitation.created'; data: { id: string } }
  | { event: 'invitation.updated'; data: { id: string } }
  | { event: 'post.hidden'; data: { id: string } };

/** `ready` is the first frame: every event raised after it is delivered, or the socket closes. */
export type SocketFrame = RealtimeEvent | { event: 'ready' };

export const SOCKET_PATH = '/ws';

/** A client offers the subprotocols `[SOCKET_PROTOCOL, token]`, which keeps the token out of the URL. */
export const SOCKET_PROTOCOL = 'bearer';

/** A client reconnects after every code but `unauthorized`. */
export const SOCKET_CLOSE_CODES = { serverError: 1011, unauthorized: 4401 };
