import { SOCKET_PROTOCOL, TOKEN_PROTOCOL_PREFIX } from '@basswood/sync/protocol';

/** The token goes in the subprotocol header, because a URL ends up in logs. */
export function createSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, [SOCKET_PROTOCOL, TOKEN_PROTOCOL_PREFIX + token]);
}
