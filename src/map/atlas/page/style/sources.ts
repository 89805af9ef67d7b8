import type { Feature, Geometry } from 'geojson';
import type { SourceSpecification } from 'maplibre-gl';

import type { Point, Town } from '@/interfaces/geoInterfaces';
import { distanceKm } from '@/utils/distance';
import { PIN_SIZE } from '@/utils/mapLimits';

import { metresPerPoint } from '../../scale';
import { MAX_TILE_ZOOM, TILE_SIZE, type TileSet } from '../../tileSets';
import { toLine, toPosition } from '../coordinates';
import { TERRAIN_TILE_SIZE } from '../terrainTile';
import { bundledTiles, CONFIGURED_TERRAIN_TILES } from '../tileProtocols';
import type { Scene } from './scene';

const bundled = (set: TileSet) => ({ tiles: bundledTiles(set), maxzoom: MAX_TILE_ZOOM[set] });

const feature = (geometry: Geometry, properties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

const pointAt = (point: Point): Geometry => ({ type: 'Point', coordinates: toPosition(point) });

const collection = (features: Feature[]): SourceSpecification => ({
  type: 'geojson',
  data: { type: 'FeatureCollection', features },
});

const townFeature = (town: Town, { pins, camera }: Scene): Feature => {
  const reachKm = (0.7 * PIN_SIZE * metresPerPoint({ ...camera, lat: town.lat })) / 1000;
  const isUnderPin = pins.some((pin) => distanceKm(pin, town) < reachKm);
  return feature(pointAt(town), { name: town.name, population: town.population, isUnderPin });
};

const CONFIGURED_TERRAIN: SourceSpecification = {
  type: 'raster-dem',
  encoding: 'terrarium',
  tiles: CONFIGURED_TERRAIN_TILES,
  tileSize: TERRAIN_TILE_SIZE,
  maxzoom: 14,
};

/** A source that no layer draws loads nothing. */
export const buildSources = (scene: Scene): Record<string, SourceSpecification> => ({
  outlines: { type: 'vector', ...bundled('outlines') },
  // Half their real size, so that a dense screen gets the next zoom's detail.
  imagery: { type: 'raster', ...bundled('imagery'), tileSize: TILE_SIZE / 2 },
  // Read as if its greys were heights, which lets a colour ramp tint them.
  shade: {
    type: 'raster-dem',
    ...bundled('shade'),
    tileSize: TILE_SIZE / 2,
    encoding: 'custom',
    redFactor: 1,
    greenFactor: 1 / 256,
    blueFactor: 1 / 256 ** 2,
    baseShift: 0,
  },
  relief: scene.terrainTileUrl
    ? CONFIGURED_TERRAIN
    : { type: 'raster-dem', ...bundled('relief'), encoding: 'terrarium' },
  ...(scene.terrainTileUrl && { slopes: CONFIGURED_TERRAIN }),
  ...(scene.imageryTileUrl && {
    configuredImagery: { type: 'raster', tiles: [scene.imageryTileUrl], tileSize: 256 },
  }),
  route: collection(
    scene.route.length > 1
      ? [feature({ type: 'LineString', coordinates: toLine(scene.route) })]
      : [],
  ),
  pins: collection(scene.pins.map((pin) => feature(pointAt(pin)))),
  towns: collection(scene.towns.map((town) => townFeature(town, scene))),
});
