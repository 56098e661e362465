import { getDefaultDimensions } from '../../components';
import { moveGroups } from '../../editing';
import { getGlueContact } from '../../glue';
import { createTransform } from '../../math';
import { getVolumeLabel, hasOpening, type ComponentType, type Dimensions, type Units } from '../../records';
import { createTurn, getCenter, type Placement } from '../../shapes';
import { roundToStep, type Snap } from '../../snapping';
import { METRES_PER_UNIT } from '../../units';
import { getLitFace } from '../gestures/start-point';
import { createPlacement } from '../new-volume';
import type { ActionInput, Draft, ToolContext, ToolState } from '../state';
import type { ToolPointer } from '../types';
import { listVolumeDimensions } from './opening-dimensions';
import { findOpeningSite, placeOpening } from './opening-placement';
import { placeStanding } from './standing-placement';

const IMPERIAL_SIZE_STEP = 2 * METRES_PER_UNIT.in;

/** In a scene in feet, a door starts 3′ 0″ wide and not 2′ 11 3/8″. */
function getStartDimensions(componentType: ComponentType, units: Units): Dimensions {
  const dims = getDefaultDimensions(componentType);
  if (units === 'm') return dims;
  const [x, y, z] = [dims.x, dims.y, dims.z].map((size) => roundToStep(size, IMPERIAL_SIZE_STEP));
  return { x, y, z };
}

function locateComponent(
  context: ToolContext,
  template: Placement,
  pointer: ToolPointer,
): { placement: Placement; snap: Snap } | null {
  const scene = context.getScene();
  if (!hasOpening(template.volume))
    return placeStanding(scene, pointer, template, context.getSettings().componentQuarterTurns);
  const site = findOpeningSite(scene, pointer, template.volume);
  return site && placeOpening(scene, pointer, template, site);
}

/** Turns the next components by a quarter, and also the one that was just placed. */
function createTurnAction(context: ToolContext, placed?: Placement): ActionInput {
  function onRun(): ToolState {
    context.changeSettings({ componentQuarterTurns: (context.getSettings().componentQuarterTurns + 1) % 4 });
    if (!placed) return context.reset();
    const [[turned]] = moveGroups(
      context.host.getSolid(),
      [[placed]],
      createTurn(getCenter(placed), Math.PI / 2),
    );
    return context.commit(createComponentDraft(context, turned));
  }
  return { id: 'turn', label: 'Turn', onRun };
}

function createComponentDraft(context: ToolContext, placement: Placement): Draft {
  const { volume } = placement;
  return {
    label: getVolumeLabel(volume),
    changes: { create: [placement] },
    subjectIds: [volume.id],
    dimensions: listVolumeDimensions(context, placement),
    followUpActions: hasOpening(volume) ? [] : [createTurnAction(context, placement)],
    litFace: getLitFace(getGlueContact(context.host.getSolid(), placement)),
  };
}

/** Places the chosen component with each tap, until Done. */
export function createComponentTool(context: ToolContext): ToolState {
  const { host } = context;
  const { componentType } = context.getSettings();
  const fields = {
    id: host.createId(),
    kind: 'component',
    componentType,
    dims: getStartDimensions(componentType, host.getDocument().scene.units),
  } as const;
  const template = createPlacement(host, createTransform([0, 0, 0]), fields);
  const noun = getVolumeLabel(template.volume).toLowerCase();
  const isOpening = hasOpening(template.volume);

  function previewPlacement(pointer: ToolPointer): Pick<ToolState, 'draft' | 'snap'> {
    const located = locateComponent(context, template, pointer);
    return { draft: located && createComponentDraft(context, located.placement), snap: located?.snap };
  }

  function createPressedState(pointer: ToolPointer): ToolState {
    const { draft, snap } = previewPlacement(pointer);
    const onRelease = (): ToolState => (draft ? context.commit(draft) : context.reset());
    return {
      hint: `Let go to place the ${noun}.`,
      draft,
      snap,
      dimensions: [],
      onDrag: createPressedState,
      onRelease,
    };
  }

  const done: ActionInput = { id: 'done', label: 'Done', onRun: () => context.switchTool('move') };
  const idle: ToolState = {
    isIdle: true,
    hint: `Tap a ${isOpening ? 'wall' : 'floor'} to place the ${noun}.`,
    actions: isOpening ? [done] : [createTurnAction(context), done],
    onHover: (pointer) => ({ ...idle, ...previewPlacement(pointer) }),
    onPress(pointer) {
      const pressed = createPressedState(pointer);
      return pressed.draft ? pressed : null;
    },
  };
  return idle;
}
