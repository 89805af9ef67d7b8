export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: 'left',
  headerTitleStyle: { fontSize: 20, fontWeight: 'bold' },
  headerLeftContainerStyle: { paddingLeft: 4 },
  headerRightContainerStyle: { paddingRight: 8 },
} as const;
