import { COLORS } from '@basswood/config/tokens';
import type { Presence } from '@basswood/core/records';
import { CapsuleGeometry, Group, Mesh, SphereGeometry, Vector3 } from 'three';
import { disposeObject } from '../dispose-object';
import { createSurfaceMaterial } from '../surface-material';
import type { Frame, ViewportLayer } from '../types';

/** Returns a head and two hands, in real metres, each facing -Z. */
function createAvatar(color: string): Group {
  const material = createSurfaceMaterial({ color });
  const visorMaterial = createSurfaceMaterial({ color: COLORS.ink });
  const head = new Mesh(new SphereGeometry(0.1, 20, 14), material);
  head.add(
    new Mesh(
      new CapsuleGeometry(0.042, 0.1, 4, 12).rotateZ(Math.PI / 2).translate(0, 0.01, -0.08),
      visorMaterial,
    ),
  );
  const handGeometry = new CapsuleGeometry(0.028, 0.07, 4, 12).rotateX(Math.PI / 2);
  return new Group().add(head, new Mesh(handGeometry, material), new Mesh(handGeometry, material));
}

function poseAvatar(avatar: Group, { head, hands, scale }: NonNullable<Presence['headset']>): void {
  const transforms = [head, ...hands];
  avatar.children.forEach((part, index) => {
    part.visible = index < transforms.length;
    part.matrixAutoUpdate = false;
    if (part.visible) part.matrix.fromArray(transforms[index]).scale(new Vector3(scale, scale, scale));
  });
}

/** Draws the head and hands of each headset user who is in this option. */
export function createAvatarLayer(listPeers: () => Presence[]): ViewportLayer {
  const object = new Group();
  const avatarsByColor = new Map<string, Group>();

  function update(frame: Frame): void {
    object.clear();
    for (const { color, headset, optionId } of listPeers()) {
      if (!headset || optionId !== frame.optionId) continue;
      const avatar = avatarsByColor.get(color) ?? createAvatar(color);
      avatarsByColor.set(color, avatar);
      poseAvatar(avatar, headset);
      object.add(avatar);
    }
  }

  return { object, update, dispose: () => avatarsByColor.forEach(disposeObject) };
}
