/** Maximum time between the two touch releases of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Maximum distance between the two taps, in points. Less than half the minimum touch target. */
const DOUBLE_TAP_RADIUS = 20;

type Tap = { readonly x: number; readonly y: number; readonly timestampMs: number };

type PressEvent = {
  /** The native touch time in milliseconds. A busy JavaScript thread does not delay it. */
  readonly timeStamp: number;
  readonly nativeEvent?: { readonly pageX?: number; readonly pageY?: number };
};

// Shared by all controls: the second tap hits whatever the first tap rendered at that position.
let lastAcceptedTap: Tap | null = null;

/** Returns null if the coordinates are missing or zero, as in a keyboard or TalkBack event. */
function getTap({ nativeEvent, timeStamp }: PressEvent): Tap | null {
  const x = nativeEvent?.pageX ?? 0;
  const y = nativeEvent?.pageY ?? 0;
  return x === 0 && y === 0 ? null : { x, y, timestampMs: timeStamp };
}

function isDoubleTap(first: Tap | null, second: Tap | null): boolean {
  if (first === null || second === null) return false;
  const intervalMs = second.timestampMs - first.timestampMs;
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return intervalMs <= DOUBLE_TAP_TIMEOUT_MS && distance <= DOUBLE_TAP_RADIUS;
}

/**
 * Wraps `handler` so that it is called for every tap. The tap is still recorded, which protects
 * whatever `handler` opens from the second tap.
 */
export function acceptEveryTap<Event extends PressEvent>(
  handler: (event: Event) => void,
): (event: Event) => void {
  return (event) => {
    lastAcceptedTap = getTap(event);
    handler(event);
  };
}

/** Wraps `handler` so that it is not called for the second tap of a double tap. */
export function ignoreSecondTap<Event extends PressEvent>(
  handler: (event: Event) => void,
): (event: Event) => void {
  return (event) => {
    if (!isDoubleTap(lastAcceptedTap, getTap(event))) acceptEveryTap(handler)(event);
  };
}

/** For a button that uncovers the user's next target at its own position. */
export function allowNextTap(): void {
  lastAcceptedTap = null;
}
