import type { Point } from './geoInterfaces';

export const LOCATION_SOURCES = ['search', 'mapPick', 'gps'] as const;
export const CALL_DIRECTIONS = ['outgoing', 'incoming', 'missed'] as const;
export const CALL_OUTCOMES = ['answered', 'noAnswer', 'voicemail', 'busy', 'wrongNumber'] as const;

export type CallDirection = (typeof CALL_DIRECTIONS)[number];
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

/** An instant, as `Date.toISOString` writes it. */
export type Instant = string;

export interface Location extends Point {
  address: string | null;
  source: (typeof LOCATION_SOURCES)[number];
}

export interface Group {
  id: string;
  name: string;
  color: string;
}

export interface Category {
  id: string;
  name: string;
  /** A Material Design Icons name. */
  icon: string;
}

export interface Contact {
  id: string;
  name: string;
  phones: string[];
  email: string | null;
  /** A name relative to the photo store. */
  photoUri: string | null;
  groupIds: string[];
  notes: string;
  location: Location | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Place {
  id: string;
  name: string;
  categoryId: string;
  /** 1 to 5 stars, or 0 for not rated. */
  rating: number;
  note: string;
  photoUris: string[];
  location: Location;
  /** A calendar day (yyyy-MM-dd), the same in every time zone. */
  visitedAt: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Reminder {
  id: string;
  callEntryId: string;
  dueAt: Instant;
  notificationId: string | null;
  state: 'scheduled' | 'done' | 'cancelled';
}

export interface CallEntry {
  id: string;
  contactId: string | null;
  number: string;
  direction: CallDirection;
  startedAt: Instant;
  durationSec: number;
  outcome: CallOutcome | null;
  note: string;
  state: 'pending' | 'logged';
  reminder: Reminder | null;
}
