import type { MapCommands, MapPin } from '@/interfaces/mapInterfaces';

/** What a surface shows: each pin's JSON, by id. */
export type DrawnPins = ReadonlyMap<string, string>;

/** Sends a surface only the pins that differ by value from `drawn`, and returns what it now shows. */
export const syncPins = (
  surface: Pick<MapCommands, 'addPin' | 'removePin'>,
  drawn: DrawnPins,
  pins: MapPin[],
): DrawnPins => {
  const wanted = new Map(pins.map((pin) => [pin.id, JSON.stringify(pin)]));
  for (const id of drawn.keys()) {
    if (!wanted.has(id)) surface.removePin(id);
  }
  for (const pin of pins) {
    if (drawn.get(pin.id) !== wanted.get(pin.id)) surface.addPin(pin);
  }
  return wanted;
};
