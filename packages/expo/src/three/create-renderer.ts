import { COLORS } from '@basswood/config/tokens';
import { WebGLRenderer } from 'three';
import { installFinalizationRegistry } from './finalization-registry';

/** A phone's GL context has no canvas, but three stores its size on one and listens to it for context loss. */
function createCanvasAdapter(gl: WebGL2RenderingContext): HTMLCanvasElement {
  const adapter: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => {},
    removeEventListener: () => {},
  };
  return adapter as HTMLCanvasElement;
}

export function createRenderer(gl: WebGL2RenderingContext): WebGLRenderer {
  installFinalizationRegistry();
  const renderer = new WebGLRenderer({ context: gl, canvas: gl.canvas ?? createCanvasAdapter(gl) });
  renderer.setClearColor(COLORS.paper);
  renderer.shadowMap.enabled = true;
  renderer.localClippingEnabled = true;
  return renderer;
}
