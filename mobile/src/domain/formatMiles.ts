/** Formats with one decimal below 10 miles, and as a whole number otherwise. */
export function formatMiles(miles: number): string {
  return miles < 9.95 ? miles.toFixed(1) : miles.toFixed(0);
}
