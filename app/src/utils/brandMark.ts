/** The app's mark, a rev counter with its needle near the red line, as strokes in a 100 by 100 box. */
export const markStrokes = [
  { path: 'M26 78A34 34 0 0 1 67 24.6', width: 9, role: 'dial' },
  { path: 'M78.8 36A34 34 0 0 1 74 78', width: 9, role: 'redLine' },
  { path: 'M27 54h3M33.7 37.7l2.1 2.1M50 31v3', width: 3.5, role: 'needle' },
  { path: 'M50 56L65 39', width: 6, role: 'needle' },
  { path: 'M50 56h0.01', width: 15, role: 'needle' },
] as const;

export const markColors = { ground: '#0D1527', dial: '#F59E0B', redLine: '#F87171', needle: '#E2E8F0' };
