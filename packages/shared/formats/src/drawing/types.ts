import type { OptionSolid } from '@basswood/core/kernel';
import type { Vec2 } from '@basswood/core/math';
import type { Option, SceneSettings, Units } from '@basswood/core/records';
import type {
  Extent,
  Region,
  Room,
  SectionLayer,
  SectionPlacement,
  VisibleEdge,
} from '@basswood/core/section';

export interface DrawingSource {
  scene: Pick<SceneSettings, 'name' | 'units' | 'northAngle' | 'programTypes'>;
  option: Pick<Option, 'name' | 'roomNames'>;
  solid: OptionSolid;
  placement: SectionPlacement;
}

export interface CutLayer {
  layer: SectionLayer;
  fills: { color: string; regions: Region[] }[];
  /** The union of `fills`. */
  outline: Region[];
}

export interface DrawnSwing {
  hinge: Vec2;
  openEnd: Vec2;
  /** The ends of the arc, in counter-clockwise order. */
  arc: [Vec2, Vec2];
  radius: number;
}

/** A plan or section in metres, with Y up. A plan keeps the scene's X and Y, and a section keeps its heights. */
export interface Drawing {
  sceneName: string;
  optionName: string;
  title: string;
  units: Units;
  extent: Extent;
  cutArea: number;
  cutLayers: CutLayer[];
  edges: VisibleEdge[];
  doorSwings: DrawnSwing[];
  /** Drawn dashed: the steps above the cut. */
  overheadLines: Vec2[][];
  rooms: Room[];
  levels: number[];
  /** Degrees clockwise from the top of the sheet. Null for a vertical section. */
  northAngle: number | null;
  mapCredit: string | null;
}
