import { Color, LinearSRGBColorSpace } from 'three';

/** Our shaders compute in sRGB and convert nothing on output, so their colors must skip three's conversion too. */
export function createShaderColor(hexColor: string): Color {
  return new Color().setStyle(hexColor, LinearSRGBColorSpace);
}
