import { isFirstPerson, type CameraPose } from '@basswood/core/camera';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { EditorSession } from './types';

const SAVE_DELAY_MS = 150;

const poseSchema = z.object({
  target: z.tuple([z.number(), z.number(), z.number()]),
  azimuth: z.number(),
  elevation: z.number(),
  distance: z.number().nonnegative(),
  isOrthographic: z.boolean(),
});

function getStorageKey(userId: string, sceneId: string): string {
  return `basswood/camera/v1/${userId}/${sceneId}`;
}

/** Returns this person's last view of the scene, unless it belonged to Walk or to a drawing. */
export async function loadSavedPose(userId: string, sceneId: string): Promise<CameraPose | null> {
  try {
    const pose = poseSchema.parse(
      JSON.parse((await AsyncStorage.getItem(getStorageKey(userId, sceneId))) ?? ''),
    );
    return isFirstPerson(pose) || pose.isOrthographic ? null : pose;
  } catch {
    return null;
  }
}

/** Saves the camera whenever it comes to rest, so that a reload keeps the view. */
export function attachPoseSaving({ camera, userId, sceneId }: EditorSession): () => void {
  function savePose(): void {
    // With full storage the scene opens framed instead, which needs no message.
    AsyncStorage.setItem(getStorageKey(userId, sceneId), JSON.stringify(camera.getFinalPose())).catch(
      () => {},
    );
  }

  let timeoutId = setTimeout(savePose);
  return camera.subscribe(() => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(savePose, SAVE_DELAY_MS);
  });
}
