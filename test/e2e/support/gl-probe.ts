import type { Page } from '@playwright/test';

export interface GlCounts {
  drawCallCount: number;
  liveContextCount: number;
  /** Buffers of the live contexts that have not been deleted. */
  liveBufferCount: number;
}

// A string, because tsx would add calls to its own helpers to a serialized function.
const PROBE_SCRIPT = `{
  const prototype = WebGL2RenderingContext.prototype;
  const bufferCounts = new WeakMap();
  const contextReferences = [];
  let drawCallCount = 0;
  const observeMethod = (name, onCall) => {
    const method = prototype[name];
    prototype[name] = function (...parameters) {
      onCall(this);
      return method.apply(this, parameters);
    };
  };
  const countBuffers = (context, delta) => {
    if (!bufferCounts.has(context)) contextReferences.push(new WeakRef(context));
    bufferCounts.set(context, (bufferCounts.get(context) ?? 0) + delta);
  };
  observeMethod('createBuffer', (context) => countBuffers(context, 1));
  observeMethod('deleteBuffer', (context) => countBuffers(context, -1));
  for (const name of ['drawArrays', 'drawElements', 'drawArraysInstanced', 'drawElementsInstanced']) {
    observeMethod(name, () => drawCallCount++);
  }
  window.readGlCounts = () => {
    const contexts = contextReferences.map((reference) => reference.deref());
    const liveContexts = contexts.filter((context) => context && !context.isContextLost());
    const liveBufferCount = liveContexts.reduce((sum, context) => sum + bufferCounts.get(context), 0);
    return { drawCallCount, liveContextCount: liveContexts.length, liveBufferCount };
  };
}`;

/** Counts WebGL calls from outside the app, starting with the next page load. */
export async function installGlProbe(page: Page): Promise<void> {
  await page.addInitScript(PROBE_SCRIPT);
}

export function readGlCounts(page: Page): Promise<GlCounts> {
  return page.evaluate('readGlCounts()');
}
