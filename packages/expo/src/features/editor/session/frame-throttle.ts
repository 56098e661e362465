export interface FrameThrottle {
  request(): void;
  cancel(): void;
}

const pendingRequestIds = new Map<() => void, number>();

/** Runs `callback` on the next animation frame, once however often it is requested before then. */
export function createFrameThrottle(callback: () => void): FrameThrottle {
  function cancel(): void {
    const requestId = pendingRequestIds.get(runCallback);
    if (requestId !== undefined) cancelAnimationFrame(requestId);
    pendingRequestIds.delete(runCallback);
  }

  function runCallback(): void {
    cancel();
    callback();
  }

  function request(): void {
    if (!pendingRequestIds.has(runCallback))
      pendingRequestIds.set(runCallback, requestAnimationFrame(runCallback));
  }

  return { request, cancel };
}

/** Runs every pending callback now. A headset suspends the page's animation frames while it presents. */
export function flushFrameThrottles(): void {
  for (const runCallback of [...pendingRequestIds.keys()]) runCallback();
}
