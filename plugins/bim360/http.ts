const TIMEOUT_MS = 300_000;

interface ErrorBody {
  message?: string;
  developerMessage?: string;
  reason?: string;
  error_description?: string;
  errors?: { detail?: string }[];
}

/** Basswood and each of Autodesk's services name the explanation differently. */
async function readErrorDetail(response: Response): Promise<string> {
  const body: ErrorBody = await response.json().catch(() => ({}));
  return (
    body.message ??
    body.developerMessage ??
    body.reason ??
    body.error_description ??
    body.errors?.[0]?.detail ??
    response.statusText
  );
}

/** Rejects, with a message for the user, unless the response has a success status. */
export async function sendRequest(
  serviceName: string,
  url: string | URL,
  init: RequestInit = {},
): Promise<Response> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    (cause: unknown) => {
      throw new Error(`Could not reach the ${serviceName} server. Check your connection.`, { cause });
    },
  );
  if (response.ok) return response;
  throw new Error(
    `${serviceName} answered with status ${response.status}: ${await readErrorDetail(response)}`,
  );
}
