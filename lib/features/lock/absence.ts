export const RELOCK_MS = 60_000;
/** How far the two clocks may drift apart by themselves. */
const DRIFT_MS = 2000;

/** The wall clock can be set, and the steady one may stop while the device sleeps, so both are read. */
export interface Moment {
  wall: number;
  steady: number;
}

export const thisMoment = (): Moment => ({ wall: Date.now(), steady: performance.now() });

export function mustRelock(left: Moment, returned: Moment) {
  const wall = returned.wall - left.wall;
  const steady = returned.steady - left.steady;
  const clockWasSetBack = wall < steady - DRIFT_MS;
  return clockWasSetBack || Math.max(wall, steady) >= RELOCK_MS;
}
