export type Random = ReturnType<typeof createRandom>;

/** A seeded source of choices (Mulberry32). */
export const createRandom = (seed: number) => {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const integer = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  const hex = (digits: number) =>
    integer(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');

  return {
    next,
    integer,
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[integer(0, items.length - 1)]!,
    /** Early items come far more often, as words and friends do. */
    favour: <Item>(items: readonly Item[]): Item => items[Math.floor(next() ** 3 * items.length)]!,
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(6)}${hex(6)}`,
  };
};

/** A comma-separated word list. */
export const list = (text: string): string[] => text.trim().split(/,\s+/);
