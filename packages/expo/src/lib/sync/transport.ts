import type { Transport } from '@basswood/sync/client';
import { parseCloseCode } from '@basswood/sync/protocol';
import { clearCredentials, getToken, useAuthStore } from '~/store/auth-store';
import { fetchWithToken } from '../api';
import { API_URL } from '../api-url';
import { createSocket } from './create-socket';

const MIN_REQUEST_TIMEOUT_MS = 60_000;
/** A slow mobile uplink. */
const UPLOAD_BYTES_PER_MS = 20;

/** A queue must never be sent with another account's token. */
function isSignedInAs(userId: string): boolean {
  const { token, account } = useAuthStore.getState();
  return token !== null && account?.id === userId;
}

export function createTransport(userId: string): Transport {
  return {
    openSocket(path, { onMessage, onClose }) {
      const token = isSignedInAs(userId) ? getToken() : null;
      const socket = createSocket(API_URL.replace(/^http/, 'ws') + path, token ?? '');
      socket.onmessage = ({ data }) => onMessage(data);
      socket.onclose = ({ code }) => {
        onClose(code);
        if (parseCloseCode(code) === 'unauthorized' && token === getToken()) clearCredentials();
      };
      return socket;
    },

    async sendRequest(path, body) {
      if (!isSignedInAs(userId)) throw new Error(`User ${userId} is no longer signed in.`);
      const controller = new AbortController();
      const timeoutMs = MIN_REQUEST_TIMEOUT_MS + (body?.length ?? 0) / UPLOAD_BYTES_PER_MS;
      const timeout = setTimeout(() => controller.abort(), timeoutMs);
      const post =
        body === undefined ? {} : { method: 'POST', headers: { 'Content-Type': 'application/json' }, body };
      try {
        const response = await fetchWithToken(API_URL + path, { ...post, signal: controller.signal });
        return { ok: response.ok, json: await response.json() };
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
