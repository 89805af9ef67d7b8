import { openStorage } from '@/services/storageService';

import { clearMemory } from './memory';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

/** Starts each test of a file on Monday 2 March 2026 at 10:00, with an empty library open. */
export const setUpClock = () =>
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2026, 2, 2, 10) });
    jest.clearAllTimers();
    clearMemory();
    await openStorage();
  });
