import { createStore } from 'zustand/vanilla';

import { positionSource } from '@/device/positionSource';
import { onForegroundChange } from '@/device/system';
import type { Unsubscribe } from '@/interfaces/deviceInterfaces';
import type { Point } from '@/interfaces/geoInterfaces';
import { t } from '@/translations/i18n';
import { PermissionError, UserError } from '@/utils/errors';
import { createQueue } from '@/utils/serialQueue';

const FIX_TIMEOUT_MS = 15_000;
// After this long in the background, the last position could be from another town.
const STALE_AFTER_MS = 10 * 60_000;

/** Null without permission or a fix. It is never stored. */
export const myPosition = createStore<Point | null>(() => null);

const enqueue = createQueue();
let stopWatch: Unsubscribe | undefined;

const forget = (): void => myPosition.setState(null, true);

const endWatch = async (): Promise<void> => {
  stopWatch?.();
  stopWatch = undefined;
};

const watchIf = (isAllowed: () => Promise<boolean>): Promise<void> =>
  enqueue(async () => {
    await endWatch();
    if (!(await isAllowed())) return forget();
    stopWatch = await positionSource.watch((point) => myPosition.setState(point, true), forget);
  }).catch(forget);

const nextFix = (): Promise<Point> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new UserError(t('errors.noFix')));
    }, FIX_TIMEOUT_MS);
    const unsubscribe = myPosition.subscribe((point) => {
      if (!point) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(point);
    });
  });

/** The user's position, asking for permission first if need be. */
export const locateMe = async (): Promise<Point> => {
  const known = myPosition.getState();
  if (known) return known;
  if (!(await positionSource.ask())) throw new PermissionError(t('permissions.location'));
  await watchIf(async () => true);
  return myPosition.getState() ?? nextFix();
};

/** Follows the position while the app is in front, if that is allowed already. It never asks. */
export const startPosition = (): Unsubscribe => {
  let leftAt = Date.now();
  void watchIf(positionSource.isAllowed);
  const stop = onForegroundChange((isInFront) => {
    if (!isInFront) {
      leftAt = Date.now();
      return void enqueue(endWatch);
    }
    if (Date.now() - leftAt > STALE_AFTER_MS) forget();
    void watchIf(positionSource.isAllowed);
  });
  return () => {
    stop();
    void enqueue(endWatch).then(forget);
  };
};
