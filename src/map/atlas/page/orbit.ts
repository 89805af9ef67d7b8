import type { Map as MapLibre } from 'maplibre-gl';

const DEGREES_PER_MS = 360 / 80_000;
const STEP_MS = 1000 / 30;
/** After a stall the map goes on from where it was. */
const LONGEST_STEP_MS = 250;

/** Turns the map about its centre, while it is on screen and motion is welcome. */
export const startOrbit = (map: MapLibre): void => {
  const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');
  let isOnScreen = false;
  let frame = 0;
  let turnedAt = 0;

  const turn = (now: number) => {
    frame = requestAnimationFrame(turn);
    if (now - turnedAt < STEP_MS || map.isMoving()) return;
    const degrees = Math.min(now - turnedAt, LONGEST_STEP_MS) * DEGREES_PER_MS;
    turnedAt = now;
    map.setBearing(map.getBearing() + degrees, { isOrbit: true });
  };

  const update = () => {
    cancelAnimationFrame(frame);
    if (isOnScreen && !reducedMotion.matches) frame = requestAnimationFrame(turn);
  };

  const observer = new IntersectionObserver((entries) => {
    isOnScreen = entries.at(-1)?.isIntersecting ?? false;
    update();
  });
  observer.observe(map.getContainer());
  reducedMotion.addEventListener('change', update);

  map.on('remove', () => {
    observer.disconnect();
    reducedMotion.removeEventListener('change', update);
    cancelAnimationFrame(frame);
  });
};
