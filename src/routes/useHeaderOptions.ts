import { useWindowDimensions } from 'react-native';

// The width of `max-w-2xl`, which pages keep to.
const PAGE_WIDTH = 672;

/** The header of every screen, lined up with its page. */
export const useHeaderOptions = () => {
  const margin = Math.max(0, (useWindowDimensions().width - PAGE_WIDTH) / 2);
  return {
    headerShadowVisible: false,
    headerTitleAlign: 'left',
    headerTitleStyle: { fontSize: 20, fontWeight: 'bold' },
    // The header's height is fixed.
    headerTitleAllowFontScaling: false,
    headerLeftContainerStyle: { paddingLeft: margin },
    headerRightContainerStyle: { paddingRight: margin + 8 },
  } as const;
};
