import type { Map as MapLibre } from 'maplibre-gl';

import { buildStyle } from './style/buildStyle';
import { chooseInks } from './style/inks';
import type { Scene } from './style/scene';
import { addTownDot } from './style/townDot';
import { updateTerrain } from './terrain';

/** Keeps the map's style in step with a scene. Changes made together are drawn together. */
export const createPainter = (map: MapLibre, firstScene: Scene) => {
  let scene = firstScene;
  let isLoaded = false;
  let frame = 0;

  const draw = () => {
    if (!isLoaded) return;
    const inks = chooseInks(scene);
    // A tilted view of the whole world reaches past the poles.
    map.getContainer().style.background = inks.water;
    addTownDot(map, inks.dot);
    // MapLibre applies only what differs, but fails on a change of terrain.
    map.setStyle({ ...buildStyle(scene), terrain: map.getTerrain() ?? undefined });
    updateTerrain(map, scene);
    map.triggerRepaint();
  };

  const drawSoon = () => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(draw);
  };

  map.once('style.load', () => {
    isLoaded = true;
    draw();
    // Under terrain, far tiles would be of a lower zoom, and their squares would not meet.
    const grid = map.getSource('grid');
    if (grid) grid.calculateTileZoom = (zoom) => zoom;
    map.on('render', () => updateTerrain(map, scene));
  });
  map.on('remove', () => cancelAnimationFrame(frame));

  return (change: Partial<Scene>) => {
    scene = { ...scene, ...change };
    drawSoon();
  };
};
