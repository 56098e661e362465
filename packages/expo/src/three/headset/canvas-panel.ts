import { CanvasTexture, Mesh, MeshBasicMaterial, PlaneGeometry, SRGBColorSpace } from 'three';

const PANEL_RENDER_ORDER = 100;

export interface CanvasPanel {
  /** One unit wide, facing +Z, and drawn over the model. */
  object: Mesh;
  /** Clears the canvas and calls `draw`, unless `contentKey` is that of the previous call. */
  redraw(contentKey: string, draw: (context: CanvasRenderingContext2D) => void): void;
}

/** A headset shows no DOM, so its text is drawn on a canvas. Only a browser can call this. */
export function createCanvasPanel(width: number, height: number): CanvasPanel {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // A canvas in main memory uploads without waiting for the GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const map = new CanvasTexture(canvas);
  map.colorSpace = SRGBColorSpace;
  map.anisotropy = 4;
  const material = new MeshBasicMaterial({ map, transparent: true, depthTest: false });
  const object = new Mesh(new PlaneGeometry(1, height / width), material);
  object.renderOrder = PANEL_RENDER_ORDER;
  let drawnKey: string | null = null;

  return {
    object,
    redraw(contentKey, draw) {
      if (!context || contentKey === drawnKey) return;
      drawnKey = contentKey;
      context.clearRect(0, 0, width, height);
      context.textAlign = 'center';
      context.textBaseline = 'middle';
      draw(context);
      map.needsUpdate = true;
    },
  };
}

export function wrapText(context: CanvasRenderingContext2D, text: string, maxWidth: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(/\s+/)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && context.measureText(extendedLine).width <= maxWidth)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}
