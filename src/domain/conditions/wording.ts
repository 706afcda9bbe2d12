type Part = string | null | undefined | false;

export const MISSING_VALUE = '–';

/** Joins the parts that are present. */
export function joinParts(parts: readonly Part[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Gives "a", "a and b" or "a, b and c". */
export function formatList(items: readonly string[]): string {
  return joinParts([items.slice(0, -1).join(', '), items.at(-1)], ' and ');
}

/** Keeps each number on one line with its unit, as in "1.2 m" or "1 h 5 min". */
export function bindUnits(text: string): string {
  return text
    .replace(/(\d h) (?=\d)/g, '$1\u00A0')
    .replace(/(\d) (?=(?:am|pm|h|min|m|km|seconds)\b)/g, '$1\u00A0');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Gives "1.2 m" or "−0.62 m", and never a negative zero. */
export function formatMetres(heightM: number, fractionDigits = 1): string {
  const magnitude = Math.abs(heightM).toFixed(fractionDigits);
  const sign = heightM < 0 && Number(magnitude) > 0 ? '−' : '';
  return `${sign}${magnitude} m`;
}

export function formatTemperature(temperatureC: number | null): string {
  return temperatureC === null ? MISSING_VALUE : `${Math.round(temperatureC)}°`;
}
