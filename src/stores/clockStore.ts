import { create } from 'zustand';

import { onForegroundChange } from '@/device/system';
import type { Unsubscribe } from '@/interfaces/deviceInterfaces';

const TICK_MS = 20_000;

/** The time that "Today" and "due" on screen are judged by. */
export const useNow = create(() => Date.now());

export const startClock = (): Unsubscribe => {
  const tick = (): void => useNow.setState(Date.now());
  tick();
  const timer = setInterval(tick, TICK_MS);
  const stop = onForegroundChange(tick);
  return () => {
    clearInterval(timer);
    stop();
  };
};
