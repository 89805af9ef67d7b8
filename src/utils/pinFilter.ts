import type { PinFilter } from '@/interfaces/queryInterfaces';

export const EVERY_PIN: PinFilter = {
  contacts: false,
  places: false,
  groupIds: [],
  categoryIds: [],
};

export const showsEveryPin = ({ contacts, places, groupIds, categoryIds }: PinFilter): boolean =>
  !contacts && !places && !groupIds.length && !categoryIds.length;
