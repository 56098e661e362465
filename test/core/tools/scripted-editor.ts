import { createSolidCache, type PlacedVolume, type SolidCache } from '@basswood/core/kernel';
import { interpolatePoints, normalizeVector, offsetPoint, type Plane, type Vec3 } from '@basswood/core/math';
import { getVolumeLabel, type ComponentType, type Edit, type Volume } from '@basswood/core/records';
import {
  createToolController,
  type Grid,
  type ToolController,
  type ToolHost,
  type ToolPointer,
} from '@basswood/core/tools';
import { OPTION_ID, openSimulatedScene } from '../../sync/support/simulated-scene';

export const VIEWS = {
  southEast: normalizeVector([-0.45, 0.7, -0.55]),
  steep: normalizeVector([-0.2, 0.3, -0.93]),
  plan: [0, 0, -1] as Vec3,
  north: [0, 1, 0] as Vec3,
};

const EYE_DISTANCE = 200;
const DRAG_STEP_COUNT = 4;

function roundCoordinate(value: number): number {
  return Math.round(value * 1e6) / 1e6 + 0;
}

/** Drives the tools with rays through world points, over the real sync client, merge rule and kernel. */
export class ScriptedEditor {
  readonly tools: ToolController;
  readonly refusals: string[] = [];
  private readonly solids: SolidCache;
  optionId = OPTION_ID;
  selection: readonly string[] = [];
  grid: Grid = { origin: [0, 0, 0], angle: 0, step: 0.1 };
  clipPlane: Plane | null = null;
  view = VIEWS.southEast;
  pickRadius = 0.08;
  modifiers = { isSnapSuspended: false, isAdditive: false };
  castReferenceRay: ToolHost['castReferenceRay'] = () => null;

  constructor(readonly scene: Awaited<ReturnType<typeof openSimulatedScene>>) {
    let nextIdNumber = 1;
    this.solids = createSolidCache(() => this.document);
    this.tools = createToolController({
      userId: 'Ann',
      createId: () => `drawn-${nextIdNumber++}`,
      getTimestamp: () => new Date(scene.clock.now()).toISOString(),
      getDocument: () => this.document,
      getOptionId: () => this.optionId,
      getSolid: () => this.solid,
      getClipPlane: () => this.clipPlane,
      getGrid: () => this.grid,
      alignGrid: (origin, angle) => (this.grid = { ...this.grid, origin, angle }),
      getHandleLength: () => 1,
      castReferenceRay: (ray) => this.castReferenceRay(ray),
      getSelection: () => this.selection,
      setSelection: (ids) => this.select(...ids),
      setPreview: (patch) => this.solids.setPreview(this.optionId, patch),
      submitEdits: (edits, label) => {
        const result = this.client.submitEdits(edits, { label });
        if (result.ok === false) this.refusals.push(result.reason);
        return result.ok;
      },
      reportRefusal: (reason) => this.refusals.push(reason),
    });
    this.client.subscribe('change', (change) => {
      this.solids.applyChange(change);
      this.tools.refresh();
    });
  }

  get client() {
    return this.scene.ann.client;
  }

  get document() {
    return this.scene.ann.document;
  }

  get solid() {
    return this.solids.getSolid(this.optionId);
  }

  get feedback() {
    return this.tools.getFeedback();
  }

  select(...volumeIds: string[]) {
    this.selection = volumeIds;
    this.tools.refresh();
  }

  listVolumes(label: string): PlacedVolume[] {
    const volumes = [...this.document.volumes.values()].filter((volume) => getVolumeLabel(volume) === label);
    return volumes.flatMap(({ id }) => this.solid.getPlacedVolume(id) ?? []);
  }

  /** Defaults to the selected volume, which is the last one drawn. */
  getVolume(id = this.selection[0]): Volume {
    return this.solid.getPlacedVolume(id).volume;
  }

  getBounds(id = this.selection[0]): number[][] {
    const { min, max } = this.solid.getPlacedVolume(id).bounds;
    return [min, max].map((corner) => corner.map(roundCoordinate));
  }

  getHandle(id: string): Vec3 {
    return this.feedback.handles.find((handle) => handle.id === id).point;
  }

  createPointer(point: Vec3): ToolPointer {
    const ray = { origin: offsetPoint(point, this.view, -EYE_DISTANCE), direction: this.view };
    return { ray, radiusAtOrigin: this.pickRadius, radiusPerMetre: 0, ...this.modifiers };
  }

  movePointer(point: Vec3) {
    this.tools.handlePointerMove(this.createPointer(point));
  }

  tap(...points: Vec3[]) {
    for (const pointer of points.map((point) => this.createPointer(point))) {
      if (this.tools.handlePointerDown(pointer)) this.tools.handlePointerUp(pointer);
      else this.tools.handleTap(pointer);
    }
  }

  /** Returns whether the tool captured the pointer. */
  startDrag(start: Vec3, end: Vec3): boolean {
    if (!this.tools.handlePointerDown(this.createPointer(start))) return false;
    for (let step = 1; step <= DRAG_STEP_COUNT; step++)
      this.movePointer(interpolatePoints(start, end, step / DRAG_STEP_COUNT));
    return true;
  }

  drag(start: Vec3, end: Vec3) {
    if (this.startDrag(start, end)) this.tools.handlePointerUp(this.createPointer(end));
  }

  dragHandle(id: string, offset: Vec3) {
    this.drag(this.getHandle(id), offsetPoint(this.getHandle(id), offset, 1));
  }

  /** Types into the dimension with `label`, or else into the first. */
  typeValue(text: string, label?: string) {
    const { dimensions } = this.feedback;
    return this.tools.enterValue(
      (label ? dimensions.find((item) => item.label === label) : dimensions[0]).id,
      text,
    );
  }

  /** Returns the id of the new volume. */
  drawBox(toolId: 'box' | 'cut', start: Vec3, corner: Vec3, end: Vec3): string {
    this.tools.setTool(toolId);
    this.drag(start, corner);
    this.drag(corner, end);
    return this.selection[0];
  }

  placeComponent(componentType: ComponentType, point: Vec3): string {
    this.tools.changeSettings({ componentType });
    this.tools.setTool('component');
    this.tap(point);
    return this.selection[0];
  }

  stretchVolume(id: string, handleId: string, offset: Vec3) {
    this.tools.setTool('stretch');
    this.select(id);
    this.dragHandle(handleId, offset);
  }
}

export async function openEditor(...volumes: Volume[]): Promise<ScriptedEditor> {
  return new ScriptedEditor(
    await openSimulatedScene(volumes.map((record): Edit => ({ op: 'create', entity: 'volume', record }))),
  );
}
