import type { ToolId } from '../records';
import { createBoxTool, createCutTool } from './box/box-tool';
import { createComponentTool } from './component/component-tool';
import { createMeasureTool } from './measure-tool';
import { createMoveTool } from './move/move-tool';
import { createPushPullTool } from './push-pull/push-pull-tool';
import { createSelectTool } from './selection';
import { createSketchTool } from './sketch/sketch-tool';
import { createSlabTool } from './slab-tool';
import type { ToolContext, ToolState } from './state';
import { createStretchTool } from './stretch/stretch-tool';
import { createWallTool } from './wall/wall-tool';

const TOOL_FACTORIES: Record<ToolId, (context: ToolContext) => ToolState> = {
  box: createBoxTool,
  pushPull: createPushPullTool,
  cut: createCutTool,
  slab: createSlabTool,
  wall: createWallTool,
  move: createMoveTool,
  stretch: createStretchTool,
  sketch: createSketchTool,
  component: createComponentTool,
  measure: createMeasureTool,
};

export function createIdleState(context: ToolContext, toolId: ToolId | null): ToolState {
  return toolId ? TOOL_FACTORIES[toolId](context) : createSelectTool(context);
}
