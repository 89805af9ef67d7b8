import { useEffect, useMemo, useState } from 'react';

import type { Camera, Town } from '@/interfaces/geoInterfaces';
import { loadTowns } from '@/services/townService';

import { pickTownLabels } from './townLabels';

/** The towns to name around a camera. Their list is not loaded until `isWanted`. */
export const useTownLabels = (camera: Camera, isWanted: boolean): Town[] => {
  const [towns, setTowns] = useState<Town[]>([]);

  useEffect(() => {
    if (isWanted) loadTowns().then(setTowns, console.warn);
  }, [isWanted]);

  return useMemo(() => pickTownLabels(towns, camera), [towns, camera]);
};
