export type FocusMemory = (screen: { route: { name: string } }) => {
  blur?(): void;
  focus?(): void;
};

/** A phone's screen reader keeps its own place. */
export const focusMemory: FocusMemory = () => ({});
