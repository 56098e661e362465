import { COLORS } from '@basswood/config/tokens';
import { dotVectors, subtractVectors, type Vec3 } from '@basswood/core/math';
import type { Handle, ToolFeedback } from '@basswood/core/tools';
import { Group, Vector3 } from 'three';
import { createCasedLines } from '../cased-lines';
import { disposeObject } from '../dispose-object';
import { createPointMarks, type PointMarkOptions } from '../point-marks';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import { createWideLines, listPolylineSegments } from '../wide-lines';
import { listHandleSegments } from './handle-shapes';
import { createPolygonFill } from './polygon-fill';
import { RENDER_ORDER } from './render-order';
import { skipUnchanged } from './skip-unchanged';

/** Later marks draw over earlier ones. */
const MARK_STYLES = {
  farFace: { color: COLORS.amber, diameter: 10, opacity: 0.55 },
  corner: { color: COLORS.card, diameter: 10, isSquare: true },
  face: { color: COLORS.amber, diameter: 15 },
  active: { color: COLORS.amber, diameter: 21 },
  snap: { color: COLORS.gain, diameter: 11 },
} satisfies Record<string, PointMarkOptions>;

type MarkStyle = keyof typeof MARK_STYLES;

function chooseMarkStyle(
  { id, kind, point, direction }: Handle,
  activeHandleId: string | null,
  eye: Vec3,
): MarkStyle | null {
  if (id === activeHandleId) return 'active';
  if (kind === 'arrow') return null;
  if (kind === 'corner') return 'corner';
  return direction && dotVectors(direction, subtractVectors(eye, point)) < 0 ? 'farFace' : 'face';
}

/** Draws the handles, guides, snap mark and lit face of the current tool. */
export function createFeedbackLayer(
  { clippingPlanes }: LayerContext,
  getFeedback: () => ToolFeedback,
): ViewportLayer {
  const litFace = createPolygonFill({ color: COLORS.amber, opacity: 0.3, clippingPlanes });
  const outlines = createWideLines({
    color: COLORS.ink,
    width: 1.5,
    depthTest: false,
    renderOrder: RENDER_ORDER.guide,
  });
  const guides = createWideLines({
    color: COLORS.gain,
    width: 2,
    dashLength: 5,
    depthTest: false,
    renderOrder: RENDER_ORDER.guide,
  });
  const arrows = createCasedLines({
    color: COLORS.card,
    width: 3,
    depthTest: false,
    renderOrder: RENDER_ORDER.arrow,
  });
  const marks = Object.entries(MARK_STYLES).map(([style, options], index) => {
    const { object, setPoints } = createPointMarks({
      ...options,
      depthTest: false,
      renderOrder: RENDER_ORDER.mark + index,
    });
    return { style, object, setPoints: skipUnchanged(setPoints) };
  });
  const object = new Group().add(
    litFace.object,
    outlines.object,
    guides.object,
    arrows.object,
    ...marks.map((mark) => mark.object),
  );
  const setLitFaces = skipUnchanged(litFace.setPolygons);
  const [setOutlines, setGuides, setArrows] = [outlines, guides, arrows].map((lines) =>
    skipUnchanged<number>(lines.setSegments),
  );

  function update({ role, camera, pose }: Frame): void {
    object.visible = role === 'single';
    if (!object.visible) return;
    const feedback = getFeedback();
    const { handles, activeHandleId, snap } = feedback;
    setLitFaces(feedback.litFace ? [feedback.litFace] : []);
    setOutlines(feedback.outlines.flatMap((points) => listPolylineSegments(points)));
    setGuides(snap?.guides.flat(2) ?? []);
    setArrows(handles.flatMap(listHandleSegments));

    const eye = new Vector3().setFromMatrixPosition(camera.matrixWorld).toArray();
    // In a plan every side is seen edge on, so none counts as far.
    const styles = handles.map((handle) =>
      chooseMarkStyle(
        pose.isOrthographic ? { ...handle, direction: undefined } : handle,
        activeHandleId,
        eye,
      ),
    );
    for (const { style, setPoints } of marks) {
      const marked =
        style === 'snap' && snap ? [snap] : handles.filter((_, index) => styles[index] === style);
      setPoints(marked.map(({ point }) => point));
    }
  }

  return { object, update, dispose: () => disposeObject(object) };
}
