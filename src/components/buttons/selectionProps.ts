import { Platform } from 'react-native';

// A chosen button is "selected" to a phone's screen reader and "pressed" to a browser's.
const ATTRIBUTE = Platform.select({ web: 'aria-pressed', default: 'aria-selected' });

export const selectionProps = (isSelected?: boolean): Record<string, boolean | undefined> => ({
  [ATTRIBUTE]: isSelected,
});
