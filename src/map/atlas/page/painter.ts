import type { Map as MapLibre } from 'maplibre-gl';

import { buildStyle } from './style/buildStyle';
import { addImageOnDemand } from './style/images';
import type { Scene } from './style/scene';

/** Keeps the map's style in step with a scene. Changes made together are drawn together. */
export const createPainter = (map: MapLibre, firstScene: Scene) => {
  let scene = firstScene;
  let isStale = true;
  let isLoading = false;
  let frame = 0;

  const draw = () => {
    if (!isStale || isLoading) return;
    isStale = false;
    isLoading = !map.style;
    // MapLibre applies only what differs from the style that it has.
    map.setStyle(buildStyle(scene), { validate: false });
  };

  const drawSoon = () => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(draw);
  };

  map.on('styleimagemissing', ({ id }) => addImageOnDemand(map, id));
  map.on('style.load', () => {
    isLoading = false;
    drawSoon();
  });
  map.on('remove', () => cancelAnimationFrame(frame));
  drawSoon();

  return (change: Partial<Scene>) => {
    const keys = Object.keys(change) as (keyof Scene)[];
    if (keys.every((key) => change[key] === scene[key])) return;
    scene = { ...scene, ...change };
    isStale = true;
    drawSoon();
  };
};
