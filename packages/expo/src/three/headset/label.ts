import { COLORS, FONT_FAMILIES } from '@basswood/config/tokens';
import { Matrix4, type Mesh, type Vector3 } from 'three';
import { createCanvasPanel, wrapText } from './canvas-panel';

/** In canvas pixels. */
const WIDTH = 640;
const FONT_SIZE = 28;
const LINE_HEIGHT = 36;
const PADDING = 16;
/** As a fraction of the distance from the eye. Letters are then 2° high. */
const ANGULAR_WIDTH = 0.8;

export interface Label {
  object: Mesh;
  /** Shows `text` just above `anchor`, facing `eye`. Both are in the parent's frame. Empty text hides the label. */
  show(text: string, fill: string, anchor: Vector3, eye: Vector3): void;
}

export function createLabel(maxLineCount: number): Label {
  const height = maxLineCount * LINE_HEIGHT + PADDING;
  const { object, redraw } = createCanvasPanel(WIDTH, height);
  object.geometry.translate(0, (height / 2 + PADDING) / WIDTH, 0);

  function drawPill(context: CanvasRenderingContext2D, text: string, fill: string): void {
    context.font = `${FONT_SIZE}px ${FONT_FAMILIES.heavy}`;
    const maxTextWidth = WIDTH - 2 * PADDING;
    const lines = wrapText(context, text, maxTextWidth).slice(0, maxLineCount);
    const textWidth = Math.min(
      maxTextWidth,
      Math.max(...lines.map((line) => context.measureText(line).width)),
    );
    const top = (maxLineCount - lines.length) * LINE_HEIGHT;
    context.fillStyle = fill;
    context.beginPath();
    context.roundRect((WIDTH - textWidth) / 2 - PADDING, top, textWidth + 2 * PADDING, height - top, 26);
    context.fill();
    context.fillStyle = COLORS.card;
    lines.forEach((line, index) => {
      context.fillText(line, WIDTH / 2, top + PADDING / 2 + (index + 0.55) * LINE_HEIGHT, maxTextWidth);
    });
  }

  function show(text: string, fill: string, anchor: Vector3, eye: Vector3): void {
    object.visible = text !== '';
    if (!object.visible) return;
    redraw(fill + text, (context) => drawPill(context, text, fill));
    object.position.copy(anchor);
    object.quaternion.setFromRotationMatrix(new Matrix4().lookAt(eye, anchor, object.up));
    object.scale.setScalar(ANGULAR_WIDTH * anchor.distanceTo(eye));
  }

  return { object, show };
}
