import type { ExpressionSpecification } from 'maplibre-gl';

type Stop = [zoom: number, value: number | string | ExpressionSpecification];

/** A value that blends from stop to stop as the map zooms. */
export const byZoom = (...stops: Stop[]): ExpressionSpecification =>
  [
    'interpolate',
    ['linear'],
    ['zoom'],
    ...stops.flatMap((stop) => stop),
  ] as ExpressionSpecification;
