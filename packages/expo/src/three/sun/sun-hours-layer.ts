import {
  CHANGE_SCALE,
  createHoursScale,
  listGroundCorners,
  type StudyRegion,
  type SunHoursAtlas,
  type SunHoursMap,
} from '@basswood/core/sun';
import { BufferAttribute, BufferGeometry, Group, Mesh, type ShaderMaterial, type Texture } from 'three';
import type { Frame, LayerContext, ViewportLayer } from '../types';
import {
  createAtlasTexture,
  createMapUniforms,
  createSunHoursMaterial,
  getZeroLevel,
} from './sun-hours-material';

/** Just after the ground. */
const GROUND_RENDER_ORDER = -99;
const GROUND_INDICES = new Uint16Array([0, 1, 2, 0, 2, 3]);

export interface SunHoursSource {
  getMap(optionId: string): SunHoursMap | undefined;
  getBandWidth(): number;
}

interface AtlasObject {
  atlas: SunHoursAtlas;
  mesh: Mesh<BufferGeometry, ShaderMaterial>;
  texture: Texture;
}

function createAtlasGeometry(
  { chunk, texelCoordinates }: SunHoursAtlas,
  region: StudyRegion,
): BufferGeometry {
  const positions = chunk?.positions ?? new Float32Array(listGroundCorners(region).flat());
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('texel', new BufferAttribute(texelCoordinates, 2))
    .setIndex(new BufferAttribute(chunk?.indices ?? GROUND_INDICES, 1));
  return chunk ? geometry.setAttribute('normal', new BufferAttribute(chunk.normals, 3)) : geometry;
}

function disposeAtlasObjects(atlasObjects: readonly AtlasObject[]): void {
  for (const { mesh, texture } of atlasObjects) {
    mesh.geometry.dispose();
    mesh.material.dispose();
    texture.dispose();
  }
}

/** Draws a sun hours map over the ground and over the chunks that it was computed for. */
export function createSunHoursLayer(source: SunHoursSource, { clippingPlanes }: LayerContext): ViewportLayer {
  const object = new Group();
  let shownMap: SunHoursMap | undefined;
  let shownBandWidth = 0;
  let atlasObjects: AtlasObject[] = [];
  // Disposed a frame late, because three deletes a shader program as soon as no material uses it.
  let replacedObjects: AtlasObject[] = [];

  function createAtlasObjects(map: SunHoursMap, bandWidth: number): AtlasObject[] {
    const scale = map.groundChange ? CHANGE_SCALE : createHoursScale(bandWidth);
    const mapUniforms = createMapUniforms(scale, map.region);
    return map.atlases.map((atlas) => {
      const texture = createAtlasTexture(atlas, getZeroLevel(scale));
      const material = createSunHoursMaterial(texture, mapUniforms, atlas.chunk && clippingPlanes);
      const mesh = new Mesh(createAtlasGeometry(atlas, map.region), material);
      if (atlas.chunk) mesh.position.fromArray(atlas.chunk.origin);
      else mesh.renderOrder = GROUND_RENDER_ORDER;
      mesh.frustumCulled = false;
      object.add(mesh);
      return { atlas, mesh, texture };
    });
  }

  function update({ state, optionId, chunks }: Frame): void {
    disposeAtlasObjects(replacedObjects);
    replacedObjects = [];
    const map = state.isSunHoursVisible ? source.getMap(optionId) : undefined;
    const bandWidth = source.getBandWidth();
    if (map !== shownMap || bandWidth !== shownBandWidth) {
      object.clear();
      replacedObjects = atlasObjects;
      atlasObjects = map ? createAtlasObjects(map, bandWidth) : [];
      shownMap = map;
      shownBandWidth = bandWidth;
    }
    // An edit replaces chunks before their new map is ready.
    for (const { atlas, mesh } of atlasObjects) mesh.visible = !atlas.chunk || chunks.includes(atlas.chunk);
  }

  return { object, update, dispose: () => disposeAtlasObjects([...atlasObjects, ...replacedObjects]) };
}
