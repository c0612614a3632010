const INDIAN_NUMBER_FORMAT = new Intl.NumberFormat('en-IN');

/** Indian digit grouping (12,34,567), with the international digits that all 14 languages use day to day. */
export function formatNumber(value: number): string {
  return INDIAN_NUMBER_FORMAT.format(value);
}
