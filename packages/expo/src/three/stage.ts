import type { ViewSize } from '@basswood/core/camera';
import { Plane, Scene, Vector2, type WebGLRenderer } from 'three';
import { createRenderer } from './create-renderer';
import { createGroundLayer } from './ground-layer';
import { createLightLayer } from './light-layer';
import { createScaleFigureLayer } from './scale-figure-layer';
import { createSolidLayer } from './solid/solid-layer';
import type { Frame, LayerContext, ViewportLayer } from './types';

/** The three scene of one GL context. */
export interface Stage {
  renderer: WebGLRenderer;
  scene: Scene;
  setSize(size: ViewSize, pixelRatio: number): void;
  renderFrame(frame: Frame): void;
  dispose(): void;
}

export function createStage(
  gl: WebGL2RenderingContext,
  createFeatureLayers: (context: LayerContext) => ViewportLayer[],
): Stage {
  const renderer = createRenderer(gl);
  const sectionPlane = new Plane();
  const context: LayerContext = { clippingPlanes: [], maxTextureSize: renderer.capabilities.maxTextureSize };
  const layers = [
    createLightLayer(context),
    createGroundLayer(),
    createSolidLayer(context),
    createScaleFigureLayer(),
    ...createFeatureLayers(context),
  ];
  const scene = new Scene().add(...layers.map((layer) => layer.object));

  function setSize({ width, height }: ViewSize, pixelRatio: number): void {
    // Assigning a canvas its own size again would still reallocate it.
    const isSameSize = renderer.getSize(new Vector2()).equals(new Vector2(width, height));
    if (!isSameSize || renderer.getPixelRatio() !== pixelRatio)
      renderer.setDrawingBufferSize(width, height, pixelRatio);
  }

  function renderFrame(frame: Frame): void {
    const { clipPlane } = frame.state;
    context.clippingPlanes.length = 0;
    if (clipPlane) {
      // three keeps the side that the normal points to; a core plane hides it.
      context.clippingPlanes.push(
        sectionPlane.setComponents(...clipPlane.normal, -clipPlane.offset).negate(),
      );
    }
    for (const layer of layers) layer.update(frame);
    renderer.render(scene, frame.camera);
  }

  function dispose(): void {
    for (const layer of layers) layer.dispose();
    renderer.dispose();
  }

  return { renderer, scene, setSize, renderFrame, dispose };
}
