/** The tools' overlays write no depth, so these orders stack them, above the model's own lines. */
export const RENDER_ORDER = {
  fill: 10,
  stroke: 11,
  hiddenOutline: 12,
  outline: 13,
  guide: 15,
  arrow: 16,
  mark: 18,
} as const;
