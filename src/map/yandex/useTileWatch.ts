import { useCallback, useEffect, useRef, useState } from 'react';

import { markLoaded, markStalled } from './mapKitStore';

export const TILE_TIMEOUT_MS = 8000;

/**
 * MapKit has no error event, so a refused key and unreachable tiles are both found by waiting.
 * It never reports a load while the camera moves: each move starts the wait again.
 */
export const useTileWatch = () => {
  const [hasLoaded, setHasLoaded] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartWait = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(markStalled, TILE_TIMEOUT_MS);
  }, []);

  useEffect(() => {
    if (hasLoaded) return;
    restartWait();
    return () => clearTimeout(timer.current);
  }, [hasLoaded, restartWait]);

  const onMapLoaded = () => {
    setHasLoaded(true);
    markLoaded();
  };

  return { hasLoaded, onMapLoaded, onCameraPositionChange: hasLoaded ? undefined : restartWait };
};
