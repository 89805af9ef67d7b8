import type { Map as MapLibre } from 'maplibre-gl';

const RECHECK_MS = 1000;

/** A failed tile asks for no frame, so a map whose last tile fails would never finish drawing. */
export const drawPastFailedTiles = (map: MapLibre): void => {
  let timer: ReturnType<typeof setTimeout>;

  const recheckSoon = () => {
    timer = setTimeout(
      () => (map.areTilesLoaded() ? map.triggerRepaint() : recheckSoon()),
      RECHECK_MS,
    );
  };

  map.on('render', () => {
    clearTimeout(timer);
    if (!map.areTilesLoaded()) recheckSoon();
  });
  map.on('remove', () => clearTimeout(timer));
  // What lies under a failed tile shows in its place, so only other errors are worth logging.
  map.on('error', (event) => {
    if (!('tile' in event)) console.error(event.error);
  });
};
