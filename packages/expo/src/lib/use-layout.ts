import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 960;
const MIN_WIDE_HEIGHT = 560;

export interface Layout {
  width: number;
  height: number;
  /** True for desktops and large tablets. A phone in landscape is not wide. */
  isWide: boolean;
  isLandscape: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isWide: width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT,
    isLandscape: width > height,
  };
}
