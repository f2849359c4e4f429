/** In points per second. A faster release moves the sheet one stop in its direction. */
const FLING_VELOCITY = 700;

/** Returns the index in `heights`, which ascend, at which a released sheet comes to rest. */
export function findStopIndex(heights: number[], height: number, upwardVelocity: number): number {
  const lastIndex = heights.length - 1;
  if (upwardVelocity > FLING_VELOCITY) {
    return Math.min(heights.filter((stop) => stop <= height).length, lastIndex);
  }
  if (upwardVelocity < -FLING_VELOCITY) {
    return Math.max(heights.filter((stop) => stop < height).length - 1, 0);
  }
  const distances = heights.map((stop) => Math.abs(stop - height));
  return distances.indexOf(Math.min(...distances));
}
