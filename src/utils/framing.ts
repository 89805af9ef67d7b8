import type { Camera, Point, Viewport } from '@/interfaces/geoInterfaces';
import type { PinBounds, WorldBox, WorldPoint } from '@/interfaces/queryInterfaces';

import { MAX_ZOOM, MIN_ZOOM, PIN_SIZE } from './mapLimits';
import { boxAround, cornersOf, fromWorld, toWorld, WORLD_SIZE } from './mercator';
import { viewOf } from './view';

/** The heights of the map that controls and sheets cover. */
export interface Cover {
  top: number;
  bottom: number;
}

/** A viewport with its cover. */
export interface Frame extends Viewport {
  cover: Cover;
}

const ZOOM_STEP = 0.125;
const EQUATOR_KM = 40_030;

const centeredOn = ({ camera, size, cover }: Frame, target: WorldPoint, zoom: number): Camera => {
  const view = viewOf({ camera: { ...camera, zoom }, size });
  const middle = view.toGround({ right: 0, down: (cover.top - cover.bottom) / 2 });
  const center = fromWorld({
    x: target.x - (middle.x - view.center.x),
    y: target.y - (middle.y - view.center.y),
  });
  return { ...camera, ...center, zoom };
};

/** Whether the points' markers all lie whole in the uncovered part of the map. */
export const showsClearly = (frame: Frame, points: WorldPoint[]): boolean => {
  const { size, cover } = frame;
  return points
    .map(viewOf(frame).toScreen)
    .every(
      ({ right, down }) =>
        Math.abs(right) <= size.width / 2 - PIN_SIZE &&
        down >= cover.top + PIN_SIZE / 2 - size.height / 2 &&
        down <= size.height / 2 - cover.bottom - PIN_SIZE / 2,
    );
};

/** The camera that puts a point in the middle of the uncovered map. */
export const framePoint = (frame: Frame, point: Point, zoom: number): Camera =>
  centeredOn(frame, toWorld(point), zoom);

/** The closest camera, at the same tilt and bearing, that shows the whole box uncovered. */
export const frameBox = (frame: Frame, box: WorldBox | PinBounds, maxZoom = MAX_ZOOM): Camera => {
  const middle = { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 };
  for (let zoom = maxZoom; zoom > MIN_ZOOM; zoom -= ZOOM_STEP) {
    const camera = centeredOn(frame, middle, zoom);
    if (showsClearly({ ...frame, camera }, cornersOf(box))) return camera;
  }
  // No zoom fits the whole world on a phone, so look to where most of the pins are.
  return { ...frame.camera, ...fromWorld('mean' in box ? box.mean : middle), zoom: MIN_ZOOM };
};

export const boxOfPoints = (points: Point[]): WorldBox => boxAround(points.map(toWorld));

export const boxOfRadius = (center: Point, km: number): WorldBox => {
  const { x, y } = toWorld(center);
  const stretch = Math.cosh(2 * Math.PI * (0.5 - y / WORLD_SIZE));
  const reach = (km / EQUATOR_KM) * WORLD_SIZE * stretch;
  return { minX: x - reach, maxX: x + reach, minY: y - reach, maxY: y + reach };
};

const RING_STEPS = 72;

/** The outline of a radius, close enough to draw. */
export const ringAround = (center: Point, km: number): Point[] => {
  const { x, y } = toWorld(center);
  const reach = boxOfRadius(center, km).maxX - x;
  return Array.from({ length: RING_STEPS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / RING_STEPS;
    return fromWorld({ x: x + reach * Math.cos(angle), y: y + reach * Math.sin(angle) });
  });
};
