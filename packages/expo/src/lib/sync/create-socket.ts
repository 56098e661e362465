import { SOCKET_PROTOCOL } from '@basswood/sync/protocol';

/** React Native's constructor takes handshake headers, which the DOM's type does not declare. */
type NativeWebSocket = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

export function createSocket(url: string, token: string): WebSocket {
  return new (WebSocket as NativeWebSocket)(url, [SOCKET_PROTOCOL], {
    headers: { Authorization: `Bearer ${token}` },
  });
}
