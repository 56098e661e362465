import { COLORS } from '@basswood/config/tokens';
import {
  buildSectionDisplay,
  isFloorPlan,
  listOverheadStairLines,
  listPlanDoorSwings,
  sampleDoorSwing,
  SECTION_LAYERS,
  sectionOf,
  type LayerDisplay,
  type SectionLayer,
  type SectionPlacement,
} from '@basswood/core/section';
import { BufferAttribute, BufferGeometry, Group, Mesh, MeshBasicMaterial } from 'three';
import { shallow } from 'zustand/vanilla/shallow';
import { disposeObject } from '../dispose-object';
import { getPalette, getSurfaceColor } from '../solid/chunk-style';
import type { Frame, ViewportLayer } from '../types';
import { createWideLines, listPolylineSegments, type WideLineOptions } from '../wide-lines';

const OUTLINE_STYLES: Record<SectionLayer, WideLineOptions> = {
  solid: { color: COLORS.ink, width: 2.5 },
  component: { color: COLORS.ink, width: 1 },
  glass: { color: COLORS.muted, width: 0.75 },
  context: { color: COLORS.muted, width: 1 },
};

interface FillObjects {
  object: Group;
  setDisplay(display: LayerDisplay | undefined): void;
}

function createFillObjects(layer: SectionLayer, layerIndex: number): FillObjects {
  const outline = createWideLines(OUTLINE_STYLES[layer]);
  const object = new Group().add(outline.object);
  const meshes: Mesh<BufferGeometry, MeshBasicMaterial>[] = [];

  function addMesh(): void {
    // Unlit, because a fill lies inside the uncut model and so always in its shadow.
    const material = new MeshBasicMaterial({
      polygonOffset: true,
      polygonOffsetFactor: -layerIndex / 4,
      polygonOffsetUnits: -layerIndex,
    });
    const mesh = new Mesh(new BufferGeometry(), material);
    mesh.frustumCulled = false;
    meshes.push(mesh);
    object.add(mesh);
  }

  function setDisplay(display: LayerDisplay | undefined): void {
    for (const mesh of meshes) {
      mesh.geometry.dispose();
      mesh.visible = false;
    }
    outline.setSegments(display?.outline ?? []);
    if (!display) return;
    object.position.fromArray(display.origin);
    for (const [index, { color, positions }] of display.surfaces.entries()) {
      if (index === meshes.length) addMesh();
      meshes[index].geometry = new BufferGeometry().setAttribute(
        'position',
        new BufferAttribute(positions, 3),
      );
      meshes[index].material.color.set(color);
      meshes[index].visible = true;
    }
  }

  return { object, setDisplay };
}

/** Draws the fills and outlines of the cut, and on a plan the door swings and the upper part of stairs. */
export function createCutLayer(getPlacement: () => SectionPlacement | null): ViewportLayer {
  const fillObjects = SECTION_LAYERS.map(createFillObjects);
  const doorSwings = createWideLines({ color: COLORS.muted, width: 1 });
  const overheadLines = createWideLines({ color: COLORS.muted, width: 1, dashLength: 4 });
  const object = new Group().add(
    doorSwings.object,
    overheadLines.object,
    ...fillObjects.map((fills) => fills.object),
  );
  let previousInputs: unknown[] = [];

  function update(frame: Frame): void {
    const { solid } = frame;
    const placement = getPlacement();
    object.visible = placement !== null;
    if (!placement) return;
    const palette = getPalette(frame);
    const inputs = [placement, solid, solid.version, palette.programTypes, palette.overrideColor];
    if (shallow(inputs, previousInputs)) return;
    previousInputs = inputs;

    const displays = buildSectionDisplay(solid, sectionOf(solid, placement), (volume) =>
      getSurfaceColor(volume, 'body', palette),
    );
    for (const [index, layer] of SECTION_LAYERS.entries()) {
      fillObjects[index].setDisplay(displays.find((display) => display.layer === layer));
    }
    const swings = isFloorPlan(placement) ? listPlanDoorSwings(solid, placement.offset) : [];
    const stairLines = isFloorPlan(placement) ? listOverheadStairLines(solid, placement.offset) : [];
    overheadLines.setSegments(stairLines.flat(2));
    doorSwings.setSegments(swings.flatMap((swing) => listPolylineSegments(sampleDoorSwing(swing))));
  }

  return { object, update, dispose: () => disposeObject(object) };
}
