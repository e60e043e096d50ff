import type { PropsWithChildren } from 'react';

export interface ZoomAreaProps extends PropsWithChildren {
  /** 1 for the next photo, -1 for the previous. */
  onSwipe: (step: number) => void;
}

/** The step that a sideways drag of this length asks for; 0 for a short one. */
export function swipeStep(distance: number): number {
  return Math.abs(distance) < 60 ? 0 : -Math.sign(distance);
}
