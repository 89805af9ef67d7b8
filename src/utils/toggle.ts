/** The list with the item added, or taken out if it was there. */
export const toggle = <T>(list: T[], item: T): T[] =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
