const TICK_COUNT = 60;
const MAJOR_TICK_INTERVAL = 5;
const MAJOR_TICK_LENGTH = 9;
const MINOR_TICK_LENGTH = 5;

/** Returns a clockwise circle around the origin that starts at the top. */
export function createCirclePath(radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1 0`;
  return `M0 ${-radius}${arc} ${radius}${arc} ${-radius}`;
}

/** Returns one path per tick, clockwise from the top, each pointing inward from `radius`. */
export function createTickPaths(radius: number): string[] {
  return Array.from({ length: TICK_COUNT }, (_, index) => {
    const angle = (index / TICK_COUNT) * 2 * Math.PI;
    const length = index % MAJOR_TICK_INTERVAL === 0 ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH;
    const formatPoint = (distance: number): string =>
      `${(Math.sin(angle) * distance).toFixed(2)} ${(-Math.cos(angle) * distance).toFixed(2)}`;
    return `M${formatPoint(radius)}L${formatPoint(radius - length)}`;
  });
}
