import { useEffect } from 'react';

const EVENTS = ['mousedown', 'click'] as const;

/** Keeps the second half of a double click from whatever the first half put under the pointer. */
export const useDoubleClickGuard = (): void =>
  useEffect(() => {
    let first: Element | undefined;
    const guard = (event: MouseEvent): void => {
      const target = event.target as Element;
      const control = target.closest('[role=button]') ?? target;
      if (event.detail <= 1) first = control;
      else if (control !== first) {
        event.preventDefault();
        event.stopPropagation();
      }
    };
    EVENTS.forEach((type) => window.addEventListener(type, guard, true));
    return () => EVENTS.forEach((type) => window.removeEventListener(type, guard, true));
  }, []);
