import type { ViewProps } from 'react-native';

const byPosition = (a: HTMLElement, b: HTMLElement): number =>
  a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft;

/**
 * Tab follows the document's order, which recycling shuffles. This sorts the other cells around the
 * focused one, which would lose the focus if it moved.
 */
export const restoreRowOrder: ViewProps['onFocus'] = ({ currentTarget }) => {
  const cell = (currentTarget as unknown as HTMLElement).parentElement!;
  const cells = ([...cell.parentElement!.children] as HTMLElement[]).sort(byPosition);
  const index = cells.indexOf(cell);
  cell.before(...cells.slice(0, index));
  cell.after(...cells.slice(index + 1));
};
