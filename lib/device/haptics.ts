export type Feel = 'tick' | 'listening' | 'stopped' | 'saved' | 'waiting';

const PATTERNS: Record<Feel, number[]> = {
  tick: [10],
  listening: [60],
  stopped: [20],
  saved: [20, 60, 20],
  waiting: [60, 80, 60],
};

export function feel(kind: Feel): void {
  // Browsers vibrate only after a touch, and many not at all.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PATTERNS[kind]);
}
