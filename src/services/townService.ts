import type { Point, Town } from '@/interfaces/geoInterfaces';
import { createGazetteer, type Gazetteer } from '@/utils/towns/gazetteer';
import { matchAddress } from '@/utils/towns/matchAddress';
import { matchTowns } from '@/utils/towns/matchTowns';
import { createTownGrid, townNear, type TownGrid } from '@/utils/towns/townGrid';

let gazetteer: Gazetteer | undefined;
let grid: TownGrid | undefined;

const loadGazetteer = async (): Promise<Gazetteer> => {
  if (gazetteer) return gazetteer;
  const { default: data } = await import('../../assets/atlas/towns.json');
  return (gazetteer ??= createGazetteer(data));
};

/** Every town, largest first. */
export const loadTowns = async (): Promise<Town[]> => (await loadGazetteer()).towns;

/** Towns by any of their common names or its start, with or without their country after it. */
export const searchTowns = async (text: string, limit: number): Promise<Town[]> =>
  matchTowns(await loadGazetteer(), text, limit);

export const findTownInAddress = async (text: string): Promise<Town | null> =>
  matchAddress(await loadGazetteer(), text);

/** The town that people would say the point is near, if any. */
export const nearestTown = async (point: Point): Promise<Town | null> => {
  const towns = await loadTowns();
  return townNear((grid ??= createTownGrid(towns)), point);
};
