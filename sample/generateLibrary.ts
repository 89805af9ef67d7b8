// Every person, place, number and call here is made up. Only the towns are real.
import { millisecondsInDay } from 'date-fns/constants';

import type { Contact } from '@/interfaces/recordInterfaces';

import { CATEGORY_ICON_BY_NAME, GROUP_COLORS, type Library, type Setting } from './library';
import { createPhoneBook } from './people';
import { createRandom } from './random';
import { makeRandomRecords } from './randomRecords';
import { makeShowcaseRecords } from './showcaseRecords';

export type LibrarySize = 'small' | 'usual' | 'large';

const COUNTS = {
  usual: { contacts: 2000, places: 2000, calls: 6000 },
  large: { contacts: 20_000, places: 20_000, calls: 60_000 },
};

/** Tells whoever browses the library what it is. It counts as one of the contacts. */
const makeNotice = ({ random, inDays }: Setting): Contact => ({
  id: random.id(),
  name: 'Sample Library',
  phones: [],
  email: null,
  photoUri: null,
  groupIds: [],
  notes: 'Every person, place, number and call in this library is made up.',
  location: null,
  createdAt: inDays(0),
  updatedAt: inDays(0),
});

/** The same size, seed and time always give the same library. */
export const generateLibrary = (options: {
  size: LibrarySize;
  seed: number;
  now: Date;
}): Library => {
  const { size, seed, now } = options;
  const random = createRandom(seed);
  const groups = Object.entries(GROUP_COLORS).map(([name, color]) => ({
    id: random.id(),
    name,
    color,
  }));
  const categories = Object.entries(CATEGORY_ICON_BY_NAME).map(([name, icon]) => ({
    id: random.id(),
    name,
    icon,
  }));
  const setting: Setting = {
    groups,
    categories,
    random,
    newPhone: createPhoneBook(random),
    inDays: (days) => new Date(now.getTime() + days * millisecondsInDay).toISOString(),
  };
  const { contacts, places, calls } =
    size === 'small'
      ? makeShowcaseRecords(setting)
      : makeRandomRecords(setting, { ...COUNTS[size], contacts: COUNTS[size].contacts - 1 });
  return { groups, categories, contacts: [...contacts, makeNotice(setting)], places, calls };
};
