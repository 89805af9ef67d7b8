import type { ViewProps } from 'react-native';

/** Phones move the focus by where rows are drawn, so their order needs no care. */
export const restoreRowOrder: ViewProps['onFocus'] = undefined;
