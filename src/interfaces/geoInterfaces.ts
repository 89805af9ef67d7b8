export interface Point {
  lat: number;
  lon: number;
}

/** Zoom 0 shows the world 512 points wide. Tilt and bearing (clockwise from north) are degrees. */
export interface Camera extends Point {
  zoom: number;
  tilt: number;
  bearing: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A camera and the size of the map that it looks through. */
export interface Viewport {
  camera: Camera;
  size: Size;
}

export interface Town extends Point {
  name: string;
  /** The country's English name. */
  country: string;
  /** In the United States only. */
  state?: string;
  population: number;
}

export interface AddressMatch extends Point {
  address: string;
}

/** Both methods reject when the lookup is unavailable, whatever the cause. */
export interface Geocoder {
  search(text: string, signal?: AbortSignal): Promise<AddressMatch[]>;
  reverse(lat: number, lon: number, signal?: AbortSignal): Promise<string | null>;
}

export type TravelMode = 'drive' | 'walk';

export interface Route {
  distanceKm: number;
  seconds: number;
  points: Point[];
}

/** Rejects when there is no route, whatever the cause. */
export interface Router {
  route(from: Point, to: Point, mode: TravelMode, signal?: AbortSignal): Promise<Route>;
}
