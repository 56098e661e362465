import type { SceneDocument } from '@basswood/core/records';
import { scaleProgress, type Task } from '@basswood/core/tasks';
import {
  collectExportContents,
  writeGlbExport,
  writeObjExport,
  type ExportContents,
  type ExportSettings,
} from '@basswood/formats/export';
import { UserFacingError } from '~/lib/errors';
import { toSafeFileName, type OutputFile } from '~/lib/output-file';

/** The fraction of the progress that building the meshes takes. */
const MESHING_SHARE = 0.8;

type FileFormat = 'gltf' | 'obj';

export interface ExportRequest {
  optionId: string;
  format: FileFormat;
  settings: ExportSettings;
}

function* writeFile(contents: ExportContents, format: FileFormat, stem: string): Task<OutputFile> {
  return format === 'gltf'
    ? { name: `${stem}.glb`, mimeType: 'model/gltf-binary', contents: writeGlbExport(contents) }
    : { name: `${stem}.zip`, mimeType: 'application/zip', contents: yield* writeObjExport(contents, stem) };
}

export function* createExportFile(
  document: SceneDocument,
  { optionId, format, settings }: ExportRequest,
): Task<{ file: OutputFile; failedVolumeCount: number }> {
  const contents = yield* scaleProgress(
    collectExportContents(document, optionId, settings),
    0,
    MESHING_SHARE,
  );
  if (contents.objects.length + contents.strokes.length === 0) {
    throw new UserFacingError('There is nothing to export. Draw a volume, or choose another option.');
  }
  const stem = toSafeFileName(`${document.scene.name} - ${contents.optionName}`);
  const file = yield* scaleProgress(writeFile(contents, format, stem), MESHING_SHARE, 1);
  return { file, failedVolumeCount: contents.failedVolumeCount };
}
