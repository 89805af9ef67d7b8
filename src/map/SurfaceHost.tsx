import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { ComponentType, RefObject } from 'react';

import type { Camera, Point } from '@/interfaces/geoInterfaces';
import type { MapCommands, MapViewProps, SurfaceProps } from '@/interfaces/mapInterfaces';
import { useTheme } from '@/theme/useTheme';

import { syncPins, type DrawnPins } from './pinSync';

const NO_ROUTE: Point[] = [];

interface Props extends Omit<MapViewProps, 'ref' | 'initialCamera' | 'streetZoom'> {
  Surface: ComponentType<SurfaceProps>;
  surfaceRef: RefObject<MapCommands | null>;
  getStartCamera(): Camera;
  onStart(camera: Camera): void;
}

/** Turns props into commands for one surface. Give each surface its own `key`. */
const SurfaceHost = ({
  Surface,
  surfaceRef,
  getStartCamera,
  onStart,
  mapStyle,
  pins,
  route = NO_ROUTE,
  ...surfaceProps
}: Props) => {
  const { scheme } = useTheme();
  const [startCamera] = useState(getStartCamera);
  const drawnPins = useRef<DrawnPins>(new Map());

  const announceStart = useEffectEvent(() => onStart(startCamera));
  useLayoutEffect(() => announceStart(), []);

  useLayoutEffect(() => {
    surfaceRef.current?.setStyle(mapStyle);
  }, [surfaceRef, mapStyle]);

  useLayoutEffect(() => {
    surfaceRef.current?.drawRoute(route);
  }, [surfaceRef, route]);

  useLayoutEffect(() => {
    if (!surfaceRef.current) return;
    drawnPins.current = syncPins(surfaceRef.current, drawnPins.current, pins);
  }, [surfaceRef, pins]);

  return <Surface {...surfaceProps} ref={surfaceRef} initialCamera={startCamera} scheme={scheme} />;
};

export default SurfaceHost;
