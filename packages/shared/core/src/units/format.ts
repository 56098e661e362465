import type { Units } from '../records/fields';
import { CUBIC_FEET_PER_CUBIC_METRE, METRES_PER_UNIT, SQUARE_FEET_PER_SQUARE_METRE } from './constants';

const INCH_FRACTIONS = ['', ' 1/8', ' 1/4', ' 3/8', ' 1/2', ' 5/8', ' 3/4', ' 7/8'];
const EIGHTHS_PER_FOOT = 96;

// Constructing an Intl.NumberFormat is slow on Hermes, and tables format on every drag step.
const numberFormats = new Map<number, Intl.NumberFormat>();

/** Formats `value` with thousands separators and a typographic minus sign. */
export function formatNumber(value: number, decimals = 0): string {
  let format = numberFormats.get(decimals);
  if (!format) {
    format = new Intl.NumberFormat('en-US', {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    numberFormats.set(decimals, format);
  }
  const magnitude = format.format(Math.abs(value));
  return value < 0 && /[1-9]/.test(magnitude) ? `−${magnitude}` : magnitude;
}

/** Formats a difference: `+480`, `−272` or `0`. */
export function formatSignedNumber(value: number, decimals = 0): string {
  const text = formatNumber(value, decimals);
  return value > 0 && /[1-9]/.test(text) ? `+${text}` : text;
}

/** Formats `1 floor` or `1,200 floors`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

function formatFeetAndInches(metres: number): string {
  const eighths = Math.round((Math.abs(metres) / METRES_PER_UNIT.in) * 8);
  const feet = Math.floor(eighths / EIGHTHS_PER_FOOT);
  const inches = Math.floor((eighths % EIGHTHS_PER_FOOT) / 8);
  return `${metres < 0 && eighths > 0 ? '−' : ''}${feet}′ ${inches}${INCH_FRACTIONS[eighths % 8]}″`;
}

/** Formats a length for an input field: `3.45` or `11′ 4″`. `readLength` reads the result back. */
export function formatLengthValue(metres: number, units: Units): string {
  if (units === 'ft') return formatFeetAndInches(metres);
  return formatNumber(metres, 3).replace(/0{1,2}$/, '');
}

export function formatLength(metres: number, units: Units): string {
  return formatLengthValue(metres, units) + (units === 'm' ? ' m' : '');
}

export function convertArea(squareMetres: number, units: Units): number {
  return units === 'ft' ? squareMetres * SQUARE_FEET_PER_SQUARE_METRE : squareMetres;
}

export function convertVolume(cubicMetres: number, units: Units): number {
  return units === 'ft' ? cubicMetres * CUBIC_FEET_PER_CUBIC_METRE : cubicMetres;
}

export function formatArea(squareMetres: number, units: Units, decimals = 0): string {
  return `${formatNumber(convertArea(squareMetres, units), decimals)} ${units}²`;
}
