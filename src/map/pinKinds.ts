import type { MapPin } from '@/interfaces/mapInterfaces';

export const takesPresses = ({ face }: MapPin): boolean =>
  face.kind !== 'position' && face.kind !== 'target';
