/** The only module with color literals: NativeWind, charts, three and exported files all read it. */
export const COLORS = {
  ink: '#1D1A14',
  muted: '#6B6558',
  paper: '#FBF8F1',
  card: '#FFFFFF',
  well: '#F1EDE3',
  hairline: '#E3DED1',
  wood: '#EBD5AB',
  plaster: '#F4F2EC',
  plasterEdge: '#B5AE9F',
  amber: '#F4B63F',
  void: '#D9482B',
  /** `void` has a contrast of only 4.3 on white, so error text uses this darker shade. */
  danger: '#B5361C',
  gain: '#1F7F66',
  glass: '#BFD4F0',
} as const;

export const PROGRAM_COLORS = {
  Residential: '#F7DE96',
  Office: '#B4C8F4',
  Retail: '#F6BBA6',
  Amenity: '#B5E2CD',
  Core: '#C9BEDC',
  Parking: '#D3CFC5',
} as const;

/** Fills offered for volumes and for program types that users add. */
export const SWATCH_COLORS = {
  Yellow: PROGRAM_COLORS.Residential,
  Blue: PROGRAM_COLORS.Office,
  Salmon: PROGRAM_COLORS.Retail,
  Mint: PROGRAM_COLORS.Amenity,
  Lilac: PROGRAM_COLORS.Core,
  Grey: PROGRAM_COLORS.Parking,
  Rose: '#F3C1D8',
  Lime: '#D5E6A3',
  Aqua: '#A9DDE8',
  White: COLORS.plaster,
} as const;

export const STROKE_COLORS = {
  Black: COLORS.ink,
  Red: COLORS.void,
  Green: COLORS.gain,
  Blue: '#3B62C9',
  Amber: COLORS.amber,
} as const;

/** From few to many hours of direct sun. */
export const SUN_RAMP_COLORS = ['#46568C', '#7385B3', '#A9B3C9', '#DDD3B4', '#F8DF94', '#FFF3C9'] as const;

/** From many hours of sun lost, through no change, to many gained. */
export const SUN_CHANGE_COLORS = [
  COLORS.void,
  '#EC8F76',
  '#F8CFC0',
  COLORS.plaster,
  '#BFE3D3',
  '#6DB69E',
  COLORS.gain,
] as const;

/** One color per participant; each has a contrast of at least 4.5 under white text. */
export const PARTICIPANT_COLORS = [
  '#8A5A2B',
  '#3B62C9',
  '#A23F86',
  '#1F7561',
  '#B5421F',
  '#5B4BB5',
  '#5E6F1C',
  '#1D6F93',
  '#A8324A',
  '#7A3FA8',
  '#2F7334',
  '#86620B',
  '#44546E',
  '#8C3B2E',
  '#136F75',
  '#B02E6E',
  '#2B4590',
  '#6B4A57',
  '#9C5200',
  '#3F6150',
  '#64308A',
  '#6A6233',
  '#7D2440',
  '#4A5FA0',
] as const;

/** iOS does not synthesize weights of a custom font, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

export const FONT_SIZES = { title: 26, heading: 17, body: 15, label: 13, caption: 12 } as const;

export const SIZES = {
  outline: 2,
  shadowOffset: 2,
  cardRadius: 16,
  sheetRadius: 28,
  gutter: 20,
  touchTarget: 44,
  panelWidth: 340,
} as const;
