import type { Map as MapLibre } from 'maplibre-gl';

import { buildStyle } from './style/buildStyle';
import { addImages } from './style/images';
import { chooseInks } from './style/inks';
import type { Scene } from './style/scene';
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
    addImages(map, inks);
    // MapLibre applies only what differs, but fails on a change of terrain.
    map.setStyle({ ...buildStyle(scene), terrain: map.getTerrain() ?? undefined });
    updateTerrain(map, scene);
  };

  const drawSoon = () => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(draw);
  };

  map.once('style.load', () => {
    isLoaded = true;
    draw();
  });
  map.on('remove', () => cancelAnimationFrame(frame));

  return (change: Partial<Scene>) => {
    scene = { ...scene, ...change };
    drawSoon();
  };
};
