import { COLORS } from '@basswood/config/tokens';
import type { RoomPlacement, Table } from '@basswood/core/headset';
import type { Transform, Vec3 } from '@basswood/core/math';
import {
  CapsuleGeometry,
  CylinderGeometry,
  Group,
  Matrix4,
  Mesh,
  MeshBasicMaterial,
  PerspectiveCamera,
  TorusGeometry,
  Vector3,
} from 'three';
import { createSurfaceMaterial } from '../surface-material';

/** In real metres. */
const NEAR_DISTANCE = 0.05;
const FAR_DISTANCE = 2000;
const BEAM_RADIUS = 0.0012;

/** The user's real room inside the scene. The scene itself never moves, so every layer works unchanged. */
export interface RoomRig {
  root: Group;
  /** Its children are in WebXR's frame: real metres with Y up. */
  room: Group;
  camera: PerspectiveCamera;
  toolHand: Mesh;
  paletteHand: Mesh;
  place(placement: RoomPlacement, table: Table): void;
  showBeam(length: number, color: string): void;
  toSceneTransform(trackedPose: Matrix4): Transform;
  toTrackedPoint(scenePoint: Vec3): Vector3;
}

function createController(): Mesh {
  const geometry = new CapsuleGeometry(0.016, 0.08, 4, 12).rotateX(Math.PI / 2).translate(0, 0, 0.05);
  const controller = new Mesh(geometry, createSurfaceMaterial({ color: COLORS.muted }));
  controller.matrixAutoUpdate = false;
  return controller;
}

export function createRoomRig(): RoomRig {
  const camera = new PerspectiveCamera(undefined, undefined, NEAR_DISTANCE, FAR_DISTANCE);
  const beamGeometry = new CylinderGeometry(BEAM_RADIUS, BEAM_RADIUS, 1, 6)
    .rotateX(Math.PI / 2)
    .translate(0, 0, -0.5);
  const beam = new Mesh(beamGeometry, new MeshBasicMaterial());
  const toolHand = createController().add(beam);
  const paletteHand = createController();
  const room = new Group().add(camera, toolHand, paletteHand);
  const tableRim = new Mesh(
    new TorusGeometry(1.25, 0.035, 8, 64),
    createSurfaceMaterial({ color: COLORS.wood }),
  );

  return {
    root: new Group().add(room, tableRim),
    room,
    camera,
    toolHand,
    paletteHand,
    place({ origin, angle, scale }, table) {
      room.position.fromArray(origin);
      room.rotation.set(Math.PI / 2, 0, angle, 'ZXY');
      room.scale.setScalar(scale);
      room.updateMatrixWorld();
      tableRim.visible = scale > 1;
      tableRim.position.fromArray(table.center);
      tableRim.scale.setScalar(table.radius);
    },
    showBeam(length, color) {
      beam.scale.z = length;
      beam.material.color.set(color);
    },
    toSceneTransform(trackedPose) {
      const unscale = new Vector3().setScalar(1 / room.scale.x);
      return new Matrix4().multiplyMatrices(room.matrixWorld, trackedPose).scale(unscale).toArray();
    },
    toTrackedPoint: (scenePoint) => room.worldToLocal(new Vector3(...scenePoint)),
  };
}
