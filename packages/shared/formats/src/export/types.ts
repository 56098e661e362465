import type { TriangleMesh } from '@basswood/core/kernel';
import type { SketchStroke, Volume } from '@basswood/core/records';

export interface ExportObject {
  /** Unique within one export. */
  name: string;
  /** `#RRGGBB`. */
  color: string;
  /** Closed and outward-facing, in scene metres with Z up. Never empty. */
  mesh: TriangleMesh;
}

export interface VolumeExportObject extends ExportObject {
  volume: Volume;
}

export interface ExportSettings {
  /** One object for the whole solid, instead of one for each add volume. */
  isMerged: boolean;
  hasComponents: boolean;
  hasStrokes: boolean;
  hasContext: boolean;
}

export interface ExportContents {
  optionName: string;
  objects: ExportObject[];
  strokes: SketchStroke[];
  /** The map data's attribution, when `objects` includes context. */
  credit?: string;
}
