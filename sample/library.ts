import type {
  CallEntry,
  Category,
  CategoryIcon,
  Contact,
  Group,
  Instant,
  Place,
} from '@/interfaces/recordInterfaces';
import { SWATCHES } from '@/theme/palette';

import type { Random } from './random';

export interface Library {
  groups: Group[];
  categories: Category[];
  contacts: Contact[];
  places: Place[];
  calls: CallEntry[];
}

/** What a library's records are made from. */
export interface Setting extends Pick<Library, 'groups' | 'categories'> {
  random: Random;
  newPhone(): string;
  /** The instant so many days from now; a negative number is in the past. */
  inDays(days: number): Instant;
}

export const GROUP_COLORS = {
  Friends: SWATCHES.blue,
  Work: SWATCHES.purple,
  Family: SWATCHES.pink,
  Neighbours: SWATCHES.green,
  Clients: SWATCHES.amber,
  Climbing: SWATCHES.teal,
};

export const CATEGORY_ICON_BY_NAME = {
  Food: 'silverware-fork-knife',
  Coffee: 'coffee',
  Shop: 'shopping',
  Service: 'wrench',
  Outdoors: 'pine-tree',
  Other: 'map-marker',
} satisfies Record<string, CategoryIcon>;

export type GroupName = keyof typeof GROUP_COLORS;
export type CategoryName = keyof typeof CATEGORY_ICON_BY_NAME;
