/** Exists from an alert until its rule re-arms, and holds the last evaluated limit and value. */
export type Latch = { limit: number; value: number };

/**
 * True while `latch` suppresses another alert. An edited limit releases it, unless the previous
 * and the current value both violate the new limit too, which makes it the same incident.
 */
export function isLatchHeld(
  latch: Latch | undefined,
  current: Latch,
  violatesLimit: (value: number) => boolean,
): boolean {
  if (!latch) return false;
  if (latch.limit === current.limit) return true;
  return violatesLimit(latch.value) && violatesLimit(current.value);
}
