import { fetchWithToken } from './api';
import { API_URL } from './api-url';
import { UNREACHABLE_MESSAGE, UserFacingError } from './errors';

interface SceneFileUpload {
  sceneId: string;
  kind: 'thumbnail' | 'reference' | 'revision';
  bytes: Uint8Array;
  signal?: AbortSignal;
}

/** Throws a UserFacingError, or the platform's own error when `init.signal` aborts the request. */
async function requestFile(url: string, init: RequestInit): Promise<Response> {
  const response = await fetchWithToken(url, init).catch((error: unknown) => {
    throw init.signal?.aborted ? error : new UserFacingError(UNREACHABLE_MESSAGE, { cause: error });
  });
  if (response.ok) return response;
  // A proxy's error page is not JSON.
  const body: { message?: string } = await response.json().catch(() => ({}));
  throw new UserFacingError(body.message ?? UNREACHABLE_MESSAGE);
}

export async function uploadSceneFile({
  sceneId,
  kind,
  bytes,
  signal,
}: SceneFileUpload): Promise<{ storagePath: string; sizeBytes: number }> {
  const response = await requestFile(
    `${API_URL}/api/scenes/${encodeURIComponent(sceneId)}/files?kind=${kind}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/octet-stream' },
      body: bytes as Uint8Array<ArrayBuffer>,
      signal,
    },
  );
  return response.json();
}

export function getFileUrl(storagePath: string): string {
  return `${API_URL}/api/files/${encodeURIComponent(storagePath)}`;
}

export async function downloadSceneFile(storagePath: string, signal?: AbortSignal): Promise<Uint8Array> {
  const response = await requestFile(getFileUrl(storagePath), { signal });
  return new Uint8Array(await response.arrayBuffer());
}
