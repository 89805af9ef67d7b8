export const MAP_STYLES = ['standard', 'satellite', 'hybrid'] as const;
export const UNITS = ['km', 'mi'] as const;
export const APPEARANCES = ['light', 'dark', 'system'] as const;

export type MapStyle = (typeof MAP_STYLES)[number];
export type Units = (typeof UNITS)[number];

export interface Settings {
  mapStyle: MapStyle;
  units: Units;
  appearance: (typeof APPEARANCES)[number];
  analyticsEnabled: boolean;
  installId: string;
}
