import type { Coordinates } from '@farol/core';

/** A point that the user chose instead of the phone's position. It is never stored and never sent. */
export interface ChosenOrigin extends Coordinates {
  /** Null for a point on the map. */
  areaName: string | null;
}
