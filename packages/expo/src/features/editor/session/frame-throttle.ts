export interface FrameThrottle {
  request(): void;
  cancel(): void;
}

/** Runs `callback` on the next animation frame, once however often it is requested before then. */
export function createFrameThrottle(callback: () => void): FrameThrottle {
  let requestId: number | null = null;
  return {
    request() {
      requestId ??= requestAnimationFrame(() => {
        requestId = null;
        callback();
      });
    },
    cancel() {
      if (requestId !== null) cancelAnimationFrame(requestId);
      requestId = null;
    },
  };
}
