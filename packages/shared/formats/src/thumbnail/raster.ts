import type { Vec3 } from '@basswood/core/math';

/** Red, green and blue from 0 to 255. */
export type Rgb = [number, number, number];

/** An RGBA image with a depth buffer. A point is x and y in pixels, and a depth that grows away from the eye. */
export interface Raster {
  width: number;
  height: number;
  pixels: Uint8Array<ArrayBuffer>;
  depths: Float32Array;
  /** For each row, the depth in front of which nothing is drawn. This is how a horizontal section clips. */
  minDepths: Float32Array;
}

/** In the units of x and y. Keeps a line from being hidden by the face that it lies on. */
const LINE_DEPTH_BIAS = 1.6;

export function parseRgb(hexColor: string, brightness = 1): Rgb {
  return [1, 3, 5].map((start) => parseInt(hexColor.slice(start, start + 2), 16) * brightness) as Rgb;
}

export function createRaster(width: number, height: number, background: Rgb): Raster {
  const [backgroundWord] = new Uint32Array(Uint8Array.of(...background, 255).buffer);
  const pixels = new Uint8Array(new Uint32Array(width * height).fill(backgroundWord).buffer);
  const depths = new Float32Array(width * height).fill(Infinity);
  return { width, height, pixels, depths, minDepths: new Float32Array(height).fill(-Infinity) };
}

function blendPixel({ pixels }: Raster, pixelIndex: number, color: Rgb, opacity: number): void {
  for (let channel = 0; channel < 3; channel++) {
    const index = pixelIndex * 4 + channel;
    pixels[index] += (color[channel] - pixels[index]) * opacity;
  }
}

function interpolateAtRow(start: Vec3, end: Vec3, y: number, axis: 0 | 2): number {
  return start[axis] + ((end[axis] - start[axis]) * (y - start[1])) / (end[1] - start[1]);
}

export function fillTriangle(raster: Raster, corners: Vec3[], color: Rgb): void {
  const [top, middle, bottom] = [...corners].sort((a, b) => a[1] - b[1]);
  for (let y = Math.max(0, Math.ceil(top[1])); y < Math.min(raster.height, bottom[1]); y++) {
    const [start, end] = y < middle[1] ? [top, middle] : [middle, bottom];
    const firstX = interpolateAtRow(top, bottom, y, 0);
    const secondX = interpolateAtRow(start, end, y, 0);
    const firstDepth = interpolateAtRow(top, bottom, y, 2);
    const depthPerPixel = (interpolateAtRow(start, end, y, 2) - firstDepth) / (secondX - firstX);
    const endX = Math.min(raster.width, Math.max(firstX, secondX));
    for (let x = Math.max(0, Math.ceil(Math.min(firstX, secondX))); x < endX; x++) {
      const pixelIndex = y * raster.width + x;
      const depth = firstDepth + (x - firstX) * depthPerPixel;
      if (depth < raster.minDepths[y] || depth >= raster.depths[pixelIndex]) continue;
      raster.depths[pixelIndex] = depth;
      blendPixel(raster, pixelIndex, color, 1);
    }
  }
}

/** Draws an antialiased line by Wu's method, except where a face hides it. */
export function drawLine(raster: Raster, start: Vec3, end: Vec3, color: Rgb, opacity: number): void {
  const majorAxis = Math.abs(end[0] - start[0]) >= Math.abs(end[1] - start[1]) ? 0 : 1;
  const minorAxis = 1 - majorAxis;
  const lastMajor = Math.max(start[majorAxis], end[majorAxis]);
  for (let major = Math.ceil(Math.min(start[majorAxis], end[majorAxis])); major < lastMajor; major++) {
    const fraction = (major - start[majorAxis]) / (end[majorAxis] - start[majorAxis]);
    const exactMinor = start[minorAxis] + (end[minorAxis] - start[minorAxis]) * fraction;
    const depth = start[2] + (end[2] - start[2]) * fraction - LINE_DEPTH_BIAS;
    for (let minor = Math.floor(exactMinor); minor < exactMinor + 1; minor++) {
      const [x, y] = majorAxis === 0 ? [major, minor] : [minor, major];
      const pixelIndex = y * raster.width + x;
      const isVisible =
        x >= 0 && x < raster.width && depth >= raster.minDepths[y] && depth < raster.depths[pixelIndex];
      if (isVisible) blendPixel(raster, pixelIndex, color, opacity * (1 - Math.abs(minor - exactMinor)));
    }
  }
}
