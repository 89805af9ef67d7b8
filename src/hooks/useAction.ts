import { useRef, useState } from 'react';

import { showFailure } from '@/stores/notices';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isRunning: boolean;
}

/** Makes work safe to hang on a button: a double tap acts once, and a failure is shown. */
export const useAction = <Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure: (error: unknown) => void = showFailure,
): Action<Args> => {
  const isBusy = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const run = (...args: Args): void => {
    if (isBusy.current) return;
    isBusy.current = true;
    setIsRunning(true);
    void work(...args)
      .catch(onFailure)
      .finally(() => {
        isBusy.current = false;
        setIsRunning(false);
      });
  };

  return { run, isRunning };
};
