import type { UseYandex } from './yandexInterfaces';

/** MapKit has no web build, and its wrapper cannot be bundled for one. */
export const useYandex: UseYandex = () => ({});
