import { PALETTE, PALETTE_CELLS, type PaletteButtonId } from '@basswood/core/headset';
import type { Vec3 } from '@basswood/core/math';
import type { Presence } from '@basswood/core/records';
import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Euler, Matrix4, Quaternion, Vector3 } from 'three';
import { ROOT_DIRECTORY } from '../../../scripts/directories';

type Device = 'head' | 'left' | 'right';

/** In WebXR's frame: real metres with Y up. */
const HEAD_POSITION = new Vector3(0, 1.6, 0);
const GAZE_TARGET = new Vector3(0, 1.15, -0.85);
const LEFT_HAND_POSITION = new Vector3(-0.24, 1.15, -0.36);
const RIGHT_HAND_POSITION = new Vector3(0.15, 1.45, -0.25);
const UP = new Vector3(0, 1, 0);
const HEAD_ROTATION = getLookRotation(HEAD_POSITION, GAZE_TARGET);

export async function installEmulatedHeadset(page: Page): Promise<void> {
  const library = readFileSync(join(ROOT_DIRECTORY, 'node_modules/iwer/build/iwer.min.js'), 'utf8');
  await page.addInitScript(`${library}
    window.emulatedHeadset = new IWER.XRDevice(IWER.metaQuest3, { stereoEnabled: true });
    emulatedHeadset.installRuntime({ forceInstall: true });`);
}

function getLookRotation(position: Vector3, target: Vector3): Quaternion {
  return new Quaternion().setFromRotationMatrix(new Matrix4().lookAt(position, target, UP));
}

/** Moves an emulated headset and its controllers. It locates scene points from the head pose that peers receive. */
export class HeadsetDriver {
  constructor(
    readonly page: Page,
    readonly getSharedPose: () => Presence['headset'] | undefined,
  ) {}

  async enterVr(): Promise<void> {
    await this.resetPoses();
    await this.page.getByRole('button', { name: 'Enter VR' }).click();
    await expect.poll(this.getSharedPose).toBeTruthy();
  }

  async waitForFrames(frameCount = 2): Promise<void> {
    for (let index = 0; index < frameCount; index++) {
      await this.page.evaluate(
        'new Promise((resolve) => emulatedHeadset.activeSession.requestAnimationFrame(resolve))',
      );
    }
  }

  async setPose(device: Device, position: Vector3, quaternion = new Quaternion()): Promise<void> {
    const path = device === 'head' ? 'emulatedHeadset' : `emulatedHeadset.controllers.${device}`;
    await this.page.evaluate(
      `void (${path}.position.set(${position.toArray()}), ${path}.quaternion.set(${quaternion.toArray()}))`,
    );
  }

  async resetPoses(): Promise<void> {
    await this.setPose('head', HEAD_POSITION, HEAD_ROTATION);
    await this.setPose('left', LEFT_HAND_POSITION);
    await this.setPose('right', RIGHT_HAND_POSITION);
  }

  async setButton(hand: Device, buttonId: string, isPressed: boolean): Promise<void> {
    await this.page.evaluate(
      `emulatedHeadset.controllers.${hand}.updateButtonValue('${buttonId}', ${Number(isPressed)})`,
    );
    await this.waitForFrames();
  }

  async clickButton(buttonId: string): Promise<void> {
    await this.setButton('right', buttonId, true);
    await this.setButton('right', buttonId, false);
  }

  async flickStick(x: number, y: number): Promise<void> {
    for (const axes of [
      [x, y],
      [0, 0],
    ]) {
      await this.page.evaluate(`emulatedHeadset.controllers.right.updateAxes('thumbstick', ${axes})`);
      await this.waitForFrames();
    }
  }

  async pressPaletteButton(id: PaletteButtonId): Promise<void> {
    const { left, top, width, height } = PALETTE_CELLS.find((cell) => cell.id === id);
    const target = new Vector3(
      (left + width / 2 - 0.5) * PALETTE.width,
      (0.5 - top - height / 2) * PALETTE.height,
      0,
    )
      .applyEuler(new Euler(PALETTE.tilt))
      .add(new Vector3(...PALETTE.offset))
      .add(LEFT_HAND_POSITION);
    await this.setPose('right', RIGHT_HAND_POSITION, getLookRotation(RIGHT_HAND_POSITION, target));
    await this.clickButton('trigger');
  }

  getAimRotation(scenePoint: Vec3): Quaternion {
    const { head, scale } = this.getSharedPose();
    const fromHead = new Vector3(...scenePoint)
      .applyMatrix4(new Matrix4().fromArray(head).invert())
      .divideScalar(scale);
    return getLookRotation(RIGHT_HAND_POSITION, fromHead.applyQuaternion(HEAD_ROTATION).add(HEAD_POSITION));
  }

  async pointAt(scenePoint: Vec3): Promise<void> {
    await this.setPose('right', RIGHT_HAND_POSITION, this.getAimRotation(scenePoint));
  }

  async drag(start: Vec3, end: Vec3): Promise<void> {
    await this.pointAt(start);
    await this.setButton('right', 'trigger', true);
    await this.pointAt(end);
    await this.setButton('right', 'trigger', false);
  }

  /** Grips with both hands, and multiplies the distance between them by `factor`. */
  async spreadGrips(factor: number): Promise<void> {
    for (const [halfSpan, isPressed] of [
      [0.1, true],
      [0.1 * factor, false],
    ] as const) {
      await this.setPose('left', new Vector3(-halfSpan, 1.1, -0.6));
      await this.setPose('right', new Vector3(halfSpan, 1.1, -0.6));
      await this.waitForFrames();
      await this.setButton('left', 'squeeze', isPressed);
      await this.setButton('right', 'squeeze', isPressed);
    }
    await this.resetPoses();
  }
}
