import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Organizer',
  slug: 'location-based-contacts-organizer',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { name: 'Location Based Contacts Organizer', output: 'single' },
  extra: {
    yandexMapKitKey: process.env.YANDEX_MAPKIT_KEY,
    imageryTileUrl: process.env.IMAGERY_TILE_URL,
    imageryCredit: process.env.IMAGERY_CREDIT,
    terrainTileUrl: process.env.TERRAIN_TILE_URL,
    terrainCredit: process.env.TERRAIN_CREDIT,
    geocoderUrl: process.env.GEOCODER_URL,
    driveRouterUrl: process.env.DRIVE_ROUTER_URL,
    walkRouterUrl: process.env.WALK_ROUTER_URL,
    analyticsUrl: process.env.ANALYTICS_URL,
  },
};

export default config;
