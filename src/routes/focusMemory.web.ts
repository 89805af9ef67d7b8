import type { FocusMemory } from './focusMemory';

// A hidden control has lost the focus by the time that its screen hears of it.
let lastFocused: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => {
  lastFocused = target as HTMLElement;
});

const leftFrom = new Map<string, HTMLElement | undefined>();

/** Screen listeners that give the focus back to the control from which a screen was left. */
export const focusMemory: FocusMemory = ({ route: { name } }) => ({
  blur: () => leftFrom.set(name, lastFocused),
  focus: () => leftFrom.get(name)?.focus({ preventScroll: true }),
});
