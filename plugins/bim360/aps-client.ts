import { sendRequest } from './http';
import type { DocsSettings } from './settings';

const SERVICE_NAME = 'BIM 360';

/** Autodesk Platform Services, with a two-legged token. */
export interface ApsClient {
  getJson<Body>(path: string): Promise<Body>;
  postJson<Body>(path: string, contentType: string, body: unknown): Promise<Body>;
  uploadObject(storageId: string, text: string): Promise<void>;
  downloadObject(storageId: string): Promise<Uint8Array>;
}

async function requestToken({
  APS_BASE_URL,
  APS_CLIENT_ID,
  APS_CLIENT_SECRET,
}: DocsSettings): Promise<string> {
  const response = await sendRequest(SERVICE_NAME, new URL('/authentication/v2/token', APS_BASE_URL), {
    method: 'POST',
    headers: { Authorization: `Basic ${btoa(`${APS_CLIENT_ID}:${APS_CLIENT_SECRET}`)}` },
    body: new URLSearchParams({
      grant_type: 'client_credentials',
      scope: 'data:read data:write data:create',
    }),
  });
  return (await response.json()).access_token;
}

/** `storageId` is `urn:adsk.objects:os.object:BUCKET/OBJECT`. */
function getObjectPath(storageId: string): string {
  const [bucketKey, ...objectKeyParts] = storageId.replace('urn:adsk.objects:os.object:', '').split('/');
  return `/oss/v2/buckets/${bucketKey}/objects/${encodeURIComponent(objectKeyParts.join('/'))}`;
}

export async function createApsClient(settings: DocsSettings): Promise<ApsClient> {
  const headers = { Authorization: `Bearer ${await requestToken(settings)}` };

  async function requestJson<Body>(path: string, init: RequestInit): Promise<Body> {
    return (await sendRequest(SERVICE_NAME, new URL(settings.APS_BASE_URL).origin + path, init)).json();
  }

  // A signed URL carries its own authorization, so it is sent no token.
  const client: ApsClient = {
    getJson: (path) => requestJson(path, { headers }),
    postJson: (path, contentType, body) =>
      requestJson(path, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': contentType },
        body: JSON.stringify(body),
      }),

    async uploadObject(storageId, text) {
      const path = `${getObjectPath(storageId)}/signeds3upload`;
      const { uploadKey, urls } = await client.getJson<{ uploadKey: string; urls: string[] }>(path);
      await sendRequest(SERVICE_NAME, urls[0], { method: 'PUT', body: new TextEncoder().encode(text) });
      await client.postJson(path, 'application/json', { uploadKey });
    },

    async downloadObject(storageId) {
      // Without the fallback, a recent multipart upload is answered with one URL for each part.
      const path = `${getObjectPath(storageId)}/signeds3download?public-resource-fallback=true`;
      const { url } = await client.getJson<{ url: string }>(path);
      return new Uint8Array(await (await sendRequest(SERVICE_NAME, url)).arrayBuffer());
    },
  };
  return client;
}
