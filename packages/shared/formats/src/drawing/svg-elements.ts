import type { Vec2 } from '@basswood/core/math';

export type Attributes = Record<string, string | number>;

/** Pen widths in millimetres, from ISO 128. */
export const PEN = { heavy: 0.5, medium: 0.25, light: 0.18, fine: 0.13 };

/** The width of an average character, as a fraction of the font size. SVG cannot measure or wrap text. */
const CHARACTER_WIDTH_RATIO = 0.58;

function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function formatMillimetres(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}

export function formatPoint([x, y]: Vec2): string {
  return `${formatMillimetres(x)} ${formatMillimetres(y)}`;
}

export function formatPolyline(points: readonly Vec2[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

function formatAttributes(attributes: Attributes): string {
  return Object.entries(attributes)
    .map(
      ([name, value]) =>
        ` ${name}="${typeof value === 'number' ? formatMillimetres(value) : escapeXml(value)}"`,
    )
    .join('');
}

/** `children` are markup, and are not escaped. */
export function createElement(
  name: string,
  attributes: Attributes,
  children: readonly string[] = [],
): string {
  const openingTag = `<${name}${formatAttributes(attributes)}`;
  return children.length === 0 ? `${openingTag}/>` : `${openingTag}>\n${children.join('\n')}\n</${name}>`;
}

export function createTextElement(name: string, attributes: Attributes, text: string): string {
  return `<${name}${formatAttributes(attributes)}>${escapeXml(text)}</${name}>`;
}

/** `y` is the baseline. */
export function createText(text: string, [x, y]: Vec2, size: number, attributes: Attributes = {}): string {
  return createTextElement('text', { x, y, 'font-size': size, ...attributes }, text);
}

/** Returns `preferredSize`, or the smaller size at which `text` fits `maxWidth`. */
export function fitFontSize(text: string, preferredSize: number, maxWidth: number): number {
  return Math.min(preferredSize, maxWidth / (text.length * CHARACTER_WIDTH_RATIO));
}
