import { COLORS } from '@basswood/config/tokens';
import { evaluateOption, type OptionSolid } from '@basswood/core/kernel';
import {
  getVolumeColor,
  getVolumeLabel,
  listOptionContext,
  listOptionStrokes,
  listOptionVolumes,
  type ProgramType,
  type SceneDocument,
  type Volume,
} from '@basswood/core/records';
import { MAP_CREDIT } from '@basswood/core/site';
import type { Task } from '@basswood/core/tasks';
import type { ExportContents, ExportObject, ExportSettings, VolumeExportObject } from './types';
import { createNameAllocator } from './unique-names';

/** Returns an object for each add volume, component and context volume that `isIncluded` and is not wholly cut away. */
export function* listExportObjects(
  solid: OptionSolid,
  programTypes: readonly ProgramType[],
  isIncluded: (volume: Volume) => boolean,
): Task<VolumeExportObject[]> {
  const volumes = solid
    .listPlacedVolumes()
    .map(({ volume }) => volume)
    .filter((volume) => volume.csgOp === 'add' && isIncluded(volume));
  const allocateName = createNameAllocator(' ');
  const objects: VolumeExportObject[] = [];
  for (const [index, volume] of volumes.entries()) {
    const mesh = solid.toVolumeMesh(volume.id);
    if (mesh.indices.length > 0) {
      objects.push({
        volume,
        mesh,
        name: allocateName(getVolumeLabel(volume)),
        color: getVolumeColor(volume, programTypes),
      });
    }
    yield (index + 1) / volumes.length;
  }
  return objects;
}

function isSeparateObject({ kind }: Volume, settings: ExportSettings): boolean {
  if (kind === 'context') return settings.hasContext;
  return kind === 'component' ? settings.hasComponents : !settings.isMerged;
}

function listMergedObjects(solid: OptionSolid, name: string): ExportObject[] {
  const mesh = solid.toMesh();
  return mesh.indices.length > 0 ? [{ name, color: COLORS.wood, mesh }] : [];
}

export function* collectExportContents(
  document: SceneDocument,
  optionId: string,
  settings: ExportSettings,
): Task<ExportContents & { failedVolumeCount: number }> {
  const optionName = document.options.get(optionId)!.name;
  const strokes = settings.hasStrokes ? listOptionStrokes(document, optionId) : [];
  const context = settings.hasContext ? listOptionContext(document, optionId) : [];
  // The editor's own solid follows drags and other people's edits while the task is paused.
  const solid = evaluateOption(listOptionVolumes(document, optionId).concat(context));
  const objects = yield* listExportObjects(solid, document.scene.programTypes, (volume) =>
    isSeparateObject(volume, settings),
  );
  return {
    optionName,
    objects: settings.isMerged ? listMergedObjects(solid, optionName).concat(objects) : objects,
    strokes,
    failedVolumeCount: solid.failures.size,
    credit: objects.some(({ volume }) => volume.kind === 'context') ? MAP_CREDIT : undefined,
  };
}
