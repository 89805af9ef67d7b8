import type { CallEntry, Contact, Location, Place, Reminder } from '@/interfaces/recordInterfaces';
import { CALL_DIRECTIONS, CALL_OUTCOMES } from '@/interfaces/recordInterfaces';

import { makeLocation, pickTown, type SampleTown } from './geography';
import type { CategoryName, Setting } from './library';
import { makeName, toEmail } from './people';
import { CALL_SENTENCES, compose, CONTACT_SENTENCES, makeNote, PLACE_SENTENCES } from './sentences';

const HISTORY_DAYS = 1500;
/** Follow-ups of calls older than this have all been dealt with. */
const OPEN_FOLLOW_UP_DAYS = 30;

const times = <Item>(length: number, make: () => Item) => Array.from({ length }, make);

/** Now and then gives a town's last spot again, as for a household or an office. */
const createLocator = ({ random }: Setting) => {
  const lastSpots = new Map<SampleTown, Location>();
  return (town: SampleTown): Location => {
    const last = lastSpots.get(town);
    const spot = last && random.chance(0.06) ? { ...last } : makeLocation(random, town);
    lastSpots.set(town, spot);
    return spot;
  };
};
type Locator = ReturnType<typeof createLocator>;

const makeStamps = ({ random, inDays }: Setting) => {
  const age = random.next() * HISTORY_DAYS;
  return { createdAt: inDays(-age), updatedAt: inDays(-age * random.next()) };
};

const makeContact = (setting: Setting, locate: Locator): Contact => {
  const { random, groups, newPhone } = setting;
  const town = pickTown(random);
  const name = makeName(random, random.chance(0.75) ? town[3] : pickTown(random)[3]);
  return {
    id: random.id(),
    name,
    phones: times(random.favour([1, 1, 1, 1, 2, 2, 0, 3]), newPhone),
    email: random.chance(0.6) ? toEmail(name) : null,
    photoUri: null,
    groupIds: [...new Set(times(random.favour([1, 1, 0, 2]), () => random.favour(groups).id))],
    notes: makeNote(random, CONTACT_SENTENCES),
    location: random.chance(0.88) ? locate(town) : null,
    ...makeStamps(setting),
  };
};

const makePlace = (setting: Setting, locate: Locator): Place => {
  const { random, categories } = setting;
  const category = random.chance(0.5) ? random.favour(categories) : random.pick(categories);
  const { names, notes } = PLACE_SENTENCES[category.name as CategoryName];
  const stamps = makeStamps(setting);
  return {
    id: random.id(),
    name: compose(random, random.pick(names)),
    categoryId: category.id,
    rating: random.pick([0, 0, 1, 2, 3, 3, 4, 4, 4, 5, 5]),
    note: makeNote(random, notes),
    photoUris: [],
    location: locate(pickTown(random)),
    visitedAt: random.chance(0.6) ? stamps.createdAt.slice(0, 10) : null,
    ...stamps,
  };
};

const makeReminder = ({ random, inDays }: Setting, callEntryId: string, age: number): Reminder => {
  const dueInDays = random.integer(1, 30) - age;
  const isOpen = age < OPEN_FOLLOW_UP_DAYS && (dueInDays > 0 || random.chance(0.5));
  const state = isOpen ? 'scheduled' : 'done';
  return { id: random.id(), callEntryId, dueAt: inDays(dueInDays), notificationId: null, state };
};

const makeCall = (setting: Setting, callable: Contact[]): CallEntry => {
  const { random, newPhone, inDays } = setting;
  const id = random.id();
  const contact = random.chance(0.94) ? random.favour(callable) : null;
  const age = random.next() ** 1.5 * HISTORY_DAYS;
  const direction = random.favour(CALL_DIRECTIONS);
  const mayFail = direction === 'outgoing' && random.chance(0.4);
  const outcome = mayFail ? random.favour(CALL_OUTCOMES) : 'answered';
  const isTalk = direction !== 'missed' && outcome === 'answered';
  return {
    id,
    contactId: contact?.id ?? null,
    number: contact ? random.favour(contact.phones) : newPhone(),
    direction,
    startedAt: inDays(-age),
    durationSec: isTalk ? 20 + Math.floor(random.next() ** 3 * 3000) : 0,
    outcome: direction === 'missed' ? null : outcome,
    note: isTalk ? makeNote(random, CALL_SENTENCES) : '',
    state: 'logged',
    reminder: random.chance(0.08) ? makeReminder(setting, id, age) : null,
  };
};

export const makeRandomRecords = (
  setting: Setting,
  counts: Record<'contacts' | 'places' | 'calls', number>,
) => {
  const locate = createLocator(setting);
  const contacts = times(counts.contacts, () => makeContact(setting, locate));
  const callable = contacts.filter(({ phones }) => phones.length > 0);
  return {
    contacts,
    places: times(counts.places, () => makePlace(setting, locate)),
    calls: times(counts.calls, () => makeCall(setting, callable)),
  };
};
