import type { ComponentType } from 'react';

import type { Camera, Point } from '@/interfaces/geoInterfaces';
import type { SurfaceProps } from '@/interfaces/mapInterfaces';

/** How the contract suite sees one surface from its far side. One surface is mounted at a time. */
export interface SurfaceDriver {
  Surface: ComponentType<SurfaceProps>;
  /** Lets the engine load, and finish whatever it was told. Called after every step. */
  settle(): Promise<void>;
  /** What the engine shows, in the app's units. Pins come in any order. */
  read(): { camera: Camera; pins: Point[]; route: Point[] };
  // What a user does. Where the surface takes no gestures, these have no effect.
  press(point: Point): void;
  longPress(point: Point): void;
  pressPinAt(point: Point): void;
  moveCamera(camera: Camera): void;
}
