// MapKit's native side, typed by the wrapper's own specs. The wrapper's JavaScript runs on top of it.
import { Component, type ReactNode } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import type { YamapNativeCommands } from 'react-native-yamap-plus/src/spec/commands/yamap';
import type { MarkerNativeProps } from 'react-native-yamap-plus/src/spec/MarkerNativeComponent';
import type NativeYamapModule from 'react-native-yamap-plus/src/spec/NativeYamapModule';
import type { PolylineNativeProps } from 'react-native-yamap-plus/src/spec/PolylineNativeComponent';
import type {
  InitialRegion,
  MapLoaded,
  Point,
  YamapNativeProps,
} from 'react-native-yamap-plus/src/spec/YamapNativeComponent';

type Position = Required<InitialRegion>;
type Move = Parameters<YamapNativeCommands['setCenter']>[1][number];

const event = <Payload,>(nativeEvent: Payload) =>
  ({ nativeEvent }) as NativeSyntheticEvent<Payload>;

const STATISTICS: MapLoaded = {
  renderObjectCount: 1,
  curZoomModelsLoaded: 1,
  curZoomPlacemarksLoaded: 1,
  curZoomLabelsLoaded: 1,
  curZoomGeometryLoaded: 1,
  tileMemoryUsage: 1,
  delayedGeometryLoaded: 1,
  fullyAppeared: 1,
  fullyLoaded: 1,
};

/** The mounted native views. */
export const maps = new Set<YamapView>();
export const markers = new Set<MarkerView>();
export const polylines = new Set<PolylineView>();

export const session: { key?: string; locale?: string } = {};

export const nativeModule: Pick<typeof NativeYamapModule, 'init' | 'setLocale'> = {
  // Any key is taken: only the missing tiles show that one was refused.
  init: async (key) => void (session.key = key),
  setLocale: async (locale) => {
    if (session.key) throw new Error('setLocale() should be called before initialize()');
    session.locale = locale;
  },
};

export class YamapView extends Component<YamapNativeProps> {
  position: Position = { lat: 0, lon: 0, zoom: 10, azimuth: 0, tilt: 0 };
  moves: Move[] = [];

  componentDidMount() {
    if (!session.key) throw new Error('A map was mounted before MapKit was initialised.');
    maps.add(this);
    Object.assign(this.position, this.props.initialRegion);
  }

  // As on iOS.
  componentDidUpdate(before: YamapNativeProps) {
    const { initialRegion } = this.props;
    if (JSON.stringify(initialRegion) === JSON.stringify(before.initialRegion)) return;
    Object.assign(this.position, initialRegion);
  }

  componentWillUnmount() {
    maps.delete(this);
  }

  loadTiles() {
    this.props.onMapLoaded?.(event(STATISTICS));
  }

  moveTo({ lat, lon, ...angles }: Position, { finished = true, reason = 'GESTURES' } = {}) {
    const [zoom, azimuth, tilt] = [
      Math.fround(angles.zoom),
      Math.fround(angles.azimuth),
      Math.fround(angles.tilt),
    ];
    this.position = { lat, lon, zoom, azimuth, tilt };
    const moved = event({ id: '', point: { lat, lon }, zoom, azimuth, tilt, finished, reason });
    this.props.onCameraPositionChange?.(moved);
    if (finished) this.props.onCameraPositionChangeEnd?.(moved);
  }

  /** A marker hears of a tap first, and the map only if the marker has not handled it. */
  tap(point: Point, marker?: MarkerView) {
    marker?.props.onPress?.(event(undefined));
    if (!marker?.props.handled) this.props.onMapPress?.(event(point));
  }

  longTap(point: Point) {
    this.props.onMapLongPress?.(event(point));
  }

  render(): ReactNode {
    return this.props.children;
  }
}

export class MarkerView extends Component<MarkerNativeProps> {
  /** Android takes no file:// image, and iOS draws nothing at exactly 0, 0. */
  get isDrawn() {
    const { source, visible, point } = this.props;
    return Boolean(visible && source && !source.startsWith('file:') && (point.lat || point.lon));
  }

  componentDidMount() {
    markers.add(this);
  }

  componentWillUnmount() {
    markers.delete(this);
  }

  render() {
    return null;
  }
}

export class PolylineView extends Component<PolylineNativeProps> {
  componentDidMount() {
    polylines.add(this);
  }

  componentWillUnmount() {
    polylines.delete(this);
  }

  render() {
    return null;
  }
}

export const commands: Pick<YamapNativeCommands, 'setCenter'> = {
  setCenter: (view, [move]) => {
    const map: unknown = view;
    if (!(map instanceof YamapView) || !move) throw new Error('setCenter needs a map and a move.');
    const { center, zoom, azimuth, tilt } = move;
    map.moves.push(move);
    // Native events arrive after the command has returned.
    void Promise.resolve().then(() =>
      map.moveTo({ ...center, zoom, azimuth, tilt }, { reason: 'APPLICATION' }),
    );
  },
};
