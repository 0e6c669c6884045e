/** Returns an instant after `updatedAt`, so that an edit wins a merge even if the clock went back. */
export function getNextUpdatedAt(updatedAt: string, nowMs: number): string {
  return new Date(Math.max(nowMs, Date.parse(updatedAt) + 1)).toISOString();
}
