import { useSetting } from '@/hooks/useSetting';
import type { MapViewProps } from '@/interfaces/mapInterfaces';
import MapView from '@/map/MapView';

/** The map in the user's style and units. */
const StyledMap = (props: Omit<MapViewProps, 'mapStyle' | 'units'>) => (
  <MapView mapStyle={useSetting('mapStyle')} units={useSetting('units')} {...props} />
);

export default StyledMap;
