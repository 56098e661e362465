import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { parseRgb, type Rgb } from '../../../packages/shared/formats/src/thumbnail/raster';
import type { PagePoint } from './pointer';

export type { Rgb };

const NEIGHBOR_OFFSETS = [-2, -1, 0, 1, 2];

/** Returns the median color around each point in one screenshot, so that a thin line does not affect it. */
export async function readPixels(page: Page, points: PagePoint[]): Promise<Rgb[]> {
  const image = PNG.sync.read(await page.screenshot({ scale: 'css' }));
  return points.map(({ x, y }) => {
    const byteOffsets = NEIGHBOR_OFFSETS.flatMap((rowOffset) =>
      NEIGHBOR_OFFSETS.map(
        (columnOffset) => ((Math.round(y) + rowOffset) * image.width + Math.round(x) + columnOffset) * 4,
      ),
    );
    return [0, 1, 2].map((channel) => {
      const values = byteOffsets.map((offset) => image.data[offset + channel]).sort((a, b) => a - b);
      return values[Math.floor(values.length / 2)];
    }) as Rgb;
  });
}

/** Returns the largest difference, from 0 to 255, between the channels of `pixel` and `hexColor`. */
export function measureColorDistance(pixel: Rgb, hexColor: string): number {
  return Math.max(...parseRgb(hexColor).map((value, channel) => Math.abs(value - pixel[channel])));
}

/** True when `pixel` is `hexColor` under any face tone or shadow. */
export function isShadeOf(pixel: Rgb, hexColor: string): boolean {
  const ratios = parseRgb(hexColor).map((value, channel) => pixel[channel] / value);
  return Math.min(...ratios) > 0.5 && Math.max(...ratios) - Math.min(...ratios) < 0.03;
}
