import type { Vec3 } from '@basswood/core/math';
import { COMPONENT_TYPES, toolIdSchema } from '@basswood/core/records';
import { expect, it } from 'vitest';
import { createRandom, type Random } from '../../support/buildings';
import { CARVED_BOX } from './sample-volumes';
import { openEditor, VIEWS, type ScriptedEditor } from './scripted-editor';

const SEED_COUNT = Number(process.env.TOOL_SEED_COUNT ?? 6);
const STEP_COUNT = 200;
/** The only refusals that valid pointer input and typed values can meet. */
const EXPECTED_REFUSAL = /outline|must be between|cannot move that far|10 km/;

function applyRandomInput(editor: ScriptedEditor, random: Random) {
  const { tools, feedback } = editor;
  const createPoint = (): Vec3 => [random.range(-2, 8), random.range(-2, 6), random.pick([0, 0.2, 1.5, 3])];
  const useTool = () => editor.drag(createPoint(), createPoint());
  const tapPoint = () => editor.tap(createPoint());
  const inputs = [
    useTool,
    useTool,
    useTool,
    tapPoint,
    tapPoint,
    tapPoint,
    () => editor.movePointer(createPoint()),
    () => feedback.handles.length > 0 && editor.drag(random.pick(feedback.handles).point, createPoint()),
    () => feedback.handles.length > 0 && editor.tap(feedback.handles[0].point),
    () => feedback.actions.length > 0 && tools.runAction(random.pick(feedback.actions).id),
    () =>
      feedback.dimensions.length > 0 &&
      tools.enterValue(
        random.pick(feedback.dimensions).id,
        random.pick(['0', '0.05', '2', '3.7', '-1', 'x']),
      ),
    () => editor.startDrag(createPoint(), createPoint()) && tools.cancelPointer(),
    () =>
      tools.commands[
        random.pick(['deleteSelection', 'duplicateSelection', 'copySelection', 'pasteClipboard'])
      ](),
    () => random.pick([editor.client.undo, editor.client.redo])(),
    () => (editor.view = random.pick(Object.values(VIEWS))),
    () => {
      tools.changeSettings({
        componentType: random.pick([...COMPONENT_TYPES, 'door', 'window']),
        sketchMode: random.pick(['freehand', 'straight', 'erase']),
        isCopying: random.next() < 0.3,
      });
      tools.setTool(random.pick(toolIdSchema.options));
    },
  ];
  random.pick(inputs)();
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'random input with seed %d gives edits that the server accepts and undo reverses',
  async (seed) => {
    const editor = await openEditor(...CARVED_BOX);
    const startVolume = editor.solid.measureVolume();
    const random = createRandom(seed);
    for (let step = 0; step < STEP_COUNT; step++) applyRandomInput(editor, random);
    editor.tools.setTool(null);
    expect(editor.solid.listPlacedVolumes()).toHaveLength(editor.document.volumes.size);

    while (editor.client.getStatus().canUndo) editor.client.undo();
    await editor.scene.deliverMessages();
    expect(editor.refusals.filter((reason) => !EXPECTED_REFUSAL.test(reason))).toEqual([]);
    expect(editor.scene.ann.notices).toEqual([]);
    expect(editor.solid.measureVolume()).toBeCloseTo(startVolume);
  },
);
