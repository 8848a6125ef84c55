/** A code that was out of view for this long counts as scanned again. */
const RESCAN_DELAY_MS = 2000;

/** The camera reports every code in every frame. The filter accepts a code as it comes into view. */
export function createScanFilter(): (code: string, time: number) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return (code, time) => {
    const lastSeenTime = lastSeenTimes.get(code) ?? -Infinity;
    lastSeenTimes.set(code, time);
    return time - lastSeenTime >= RESCAN_DELAY_MS;
  };
}
