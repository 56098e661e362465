import { COLORS, FONT_FAMILIES, FONT_SIZES, SIZES } from '@basswood/config/tokens';
import nativewindPreset from 'nativewind/preset';

const LINE_HEIGHT_RATIO = 1.35;

const fontSize = Object.fromEntries(
  Object.entries(FONT_SIZES).map(([role, size]): [string, [string, string]] => [
    role,
    [`${size}px`, `${Math.round(size * LINE_HEIGHT_RATIO)}px`],
  ]),
);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: true },
  // `font-bold` selects a font file. A numeric weight on top of it would be synthesized or ignored.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: COLORS,
      fontFamily: FONT_FAMILIES,
      fontSize,
      spacing: {
        gutter: `${SIZES.gutter}px`,
        touch: `${SIZES.touchTarget}px`,
        panel: `${SIZES.panelWidth}px`,
      },
      borderRadius: { field: '12px', card: `${SIZES.cardRadius}px`, sheet: `${SIZES.sheetRadius}px` },
      // On phones the preset also defines `border-hairline` as a width; here it is only a color.
      borderWidth: { hairline: undefined },
      maxWidth: { form: '400px' },
    },
  },
};
