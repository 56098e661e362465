import type { GestureTouchEvent } from 'react-native-gesture-handler';
import type { View } from 'react-native';
import type { CameraControls, PrimaryPointer } from './types';

/** On a phone or tablet, a mouse arrives as touches. */
export function isMouseEvent(_event: GestureTouchEvent): boolean {
  return false;
}

export function attachMouseInput(
  _view: View,
  _primaryPointer: PrimaryPointer,
  _cameraControls: CameraControls,
): () => void {
  return () => {};
}
