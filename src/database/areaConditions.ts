import sql, { type Sql } from 'sql-template-tag';

import type { Point, Viewport } from '@/interfaces/geoInterfaces';
import type { Area, WorldBox } from '@/interfaces/queryInterfaces';
import { EARTH_RADIUS_KM, toChord, toRadians, toUnitVector } from '@/utils/distance';
import { toWorld, WORLD_SIZE } from '@/utils/mercator';
import { viewOf } from '@/utils/view';

import { allOf, anyOf } from './db';

/** Grows with a row's distance from `origin`. NULL for a contact with no location. */
export const separationFrom = (origin: Point): Sql => {
  const [x, y, z] = toUnitVector(origin);
  return sql`((ux - ${x}) * (ux - ${x}) + (uy - ${y}) * (uy - ${y}) + (uz - ${z}) * (uz - ${z}))`;
};

/** Splits a span of x at 180°. `within` gets the offset that turns a stored x into the span's. */
const acrossSpan = (west: number, east: number, within?: (offset: number) => Sql): Sql =>
  anyOf(
    ...[-WORLD_SIZE, 0, WORLD_SIZE].map(
      (offset) =>
        west - offset < WORLD_SIZE &&
        east - offset >= 0 &&
        allOf(sql`x BETWEEN ${west - offset} AND ${east - offset}`, within?.(offset)),
    ),
  );

const inView = (viewport: Viewport): Sql => {
  const { center, corners } = viewOf(viewport);
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  // A view wider than the world counts each record once, at its copy nearest to the camera.
  const west = Math.max(Math.min(...xs), center.x - WORLD_SIZE / 2);
  const east = Math.min(Math.max(...xs), center.x + WORLD_SIZE / 2 - 1);

  return acrossSpan(west, east, (offset) =>
    allOf(
      sql`y BETWEEN ${Math.min(...ys)} AND ${Math.max(...ys)}`,
      ...corners.map((from, index) => {
        const to = corners[(index + 1) % corners.length] ?? from;
        const [dx, dy] = [to.x - from.x, to.y - from.y];
        return sql`${dx} * y - ${dy} * x >= ${dx * from.y - dy * (from.x - offset)}`;
      }),
    ),
  );
};

const inRadius = (center: Point, km: number): Sql => {
  const reach = Math.sin(km / EARTH_RADIUS_KM) / Math.cos(toRadians(center.lat));
  // A circle that holds a pole spans every longitude. The extra unit covers rounding.
  const halfSpan = (reach < 1 ? Math.asin(reach) / (2 * Math.PI) : 0.5) * WORLD_SIZE + 1;
  const { x } = toWorld(center);
  return allOf(
    acrossSpan(x - halfSpan, x + halfSpan),
    sql`${separationFrom(center)} <= ${toChord(km) ** 2}`,
  );
};

const inBox = ({ minX, minY, maxX, maxY }: WorldBox): Sql =>
  sql`(x BETWEEN ${minX} AND ${maxX} AND y BETWEEN ${minY} AND ${maxY})`;

/** Holds for the rows of `contacts` or `places` that lie in the area. */
export const inArea = (area: Area): Sql => {
  switch (area.kind) {
    case 'view':
      return inView(area.viewport);
    case 'radius':
      return inRadius(area.center, area.km);
    case 'boxes':
      return anyOf(...area.boxes.map(inBox));
  }
};
