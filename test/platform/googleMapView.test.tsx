import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DOT_IMAGES } from '../../assets/images/markers';
import { THEMES } from '../../src/constants/themes';
import { GoogleMapView } from '../../src/platform/GoogleMapView';
import type { MapCell, MapMarker, MapViewProps } from '../../src/types/map';
import { PALETTES } from '../../src/utils/colorRamps';
import { setCamera } from './mocks/reactNativeMaps';

jest.mock('react-native-maps', () => jest.requireActual('./mocks/reactNativeMaps'));
// The preset turns every image into the number 1, so the images under test get names.
jest.mock('../../assets/images/markers/viridis-12.png', () => 'viridis-12');
jest.mock('../../assets/images/markers/red-12.png', () => 'red-12');
jest.mock('../../assets/images/markers/waypoint-night.png', () => 'waypoint-night');

/** One degree is 256 points, which is zoom log2(360). */
const BOUNDS = { minLat: -0.5, minLon: 10, maxLat: 0.5, maxLon: 11 };
const SIZE = { width: 256, height: 400 };
const DOT: MapMarker = {
  id: 'dot',
  kind: 'dot',
  lat: 0,
  lon: 10.5,
  color: { ramp: 'sequential', fraction: 1 },
};
const CELL: MapCell = {
  id: 'cell',
  bounds: { minLat: 0.2, minLon: 10.2, maxLat: 0.3, maxLon: 10.3 },
  color: { ramp: 'diverging', fraction: 0 },
};
const IMAGE_PROP = Platform.OS === 'ios' ? 'icon' : 'image';

const getNativeMap = () => screen.getByTestId('native-map');
const getNativeChildren = (type: string) => getNativeMap().findAll((node) => node.type === type);

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props = {
    cameraBounds: BOUNDS,
    markers: [DOT],
    cells: [CELL],
    isInteractive: true,
    theme: THEMES.light,
    onMarkerPress: jest.fn(),
    onCellPress: jest.fn(),
    onVisibleBoundsChange: jest.fn(),
    onLoad: jest.fn(),
    ...overrides,
  };
  render(<GoogleMapView {...props} />);
  fireEvent(screen.getByTestId('google-map'), 'layout', { nativeEvent: { layout: SIZE } });
  fireEvent(getNativeMap(), 'mapReady');
  setCamera.mockClear();
  return props;
}

function pressMap(latitude: number, longitude: number) {
  fireEvent.press(getNativeMap(), { nativeEvent: { coordinate: { latitude, longitude } } });
}

describe('camera', () => {
  test('the Google provider starts with the bounds fitted', () => {
    renderMap();

    expect(getNativeMap().props).toMatchObject({
      provider: 'google',
      initialCamera: { center: { latitude: 0, longitude: 10.5 }, zoom: Math.log2(360) },
    });
  });

  test('the visible area is reported before the map has moved', () => {
    const { onVisibleBoundsChange } = renderMap();

    expect(onVisibleBoundsChange).toHaveBeenCalledWith(
      expect.objectContaining({ minLon: 10, maxLon: 11 }),
    );
  });

  test('another bounds object moves the camera, even with equal values', () => {
    const props = renderMap();

    screen.rerender(<GoogleMapView {...props} cameraBounds={{ ...BOUNDS }} />);

    expect(setCamera).toHaveBeenCalledTimes(1);
  });

  test('new markers leave the camera where the user moved it', () => {
    const props = renderMap();

    screen.rerender(<GoogleMapView {...props} markers={[]} />);

    expect(setCamera).not.toHaveBeenCalled();
  });

  test.each([
    ["Android's negative span", { longitude: -179, longitudeDelta: -354 }],
    ["iOS's center past 180°", { longitude: 181, longitudeDelta: 6 }],
  ])('%s becomes an area across the antimeridian', (_name, region) => {
    const { onVisibleBoundsChange } = renderMap();

    fireEvent(getNativeMap(), 'regionChangeComplete', {
      latitude: -17,
      latitudeDelta: 4,
      ...region,
    });

    expect(onVisibleBoundsChange).toHaveBeenLastCalledWith({
      minLat: -19,
      maxLat: -15,
      minLon: 178,
      maxLon: -176,
    });
  });

  test('a fixed map has no gestures', () => {
    renderMap({ isInteractive: false });

    expect(getNativeMap().props).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });
});

test('the map counts as loaded when its tiles are, not when it is ready', () => {
  const { onLoad } = renderMap();
  expect(onLoad).not.toHaveBeenCalled();

  fireEvent(getNativeMap(), 'mapLoaded');

  expect(onLoad).toHaveBeenCalled();
});

describe('overlays', () => {
  test('a dot is a childless, centered, untracked image of its color', () => {
    renderMap();

    const [marker] = getNativeChildren('NativeMarker');
    expect(marker.children).toEqual([]);
    expect(marker.props).toMatchObject({ anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false });
    expect(marker.props[IMAGE_PROP]).toBe('viridis-12');
  });

  test('Night uses its own images', () => {
    renderMap({
      theme: THEMES.night,
      markers: [DOT, { id: 'note', kind: 'waypoint', lat: 0, lon: 10 }],
    });

    const [dot, waypoint] = getNativeChildren('NativeMarker');
    expect(dot.props[IMAGE_PROP]).toBe('red-12');
    expect(waypoint.props[IMAGE_PROP]).toBe('waypoint-night');
  });

  test.each(['viridis', 'blueToRed', 'red'] as const)(
    'each color of %s has an image',
    (paletteName) => {
      expect(DOT_IMAGES[paletteName]).toHaveLength(PALETTES[paletteName].length);
    },
  );

  test('a cell is a translucent polygon of its color', () => {
    renderMap();

    const [{ props }] = getNativeChildren('NativePolygon');
    expect(props.fillColor).toBe(`${PALETTES.blueToRed[0]}d9`);
    expect(props.coordinates).toContainEqual({ latitude: 0.3, longitude: 10.2 });
  });

  test('the style paints the base map from the theme', () => {
    renderMap({ theme: THEMES.night });

    expect(getNativeMap().props.customMapStyle[0]).toEqual({
      elementType: 'geometry',
      stylers: [{ color: THEMES.night.colors.surface }],
    });
  });
});

describe('taps', () => {
  test('a tap on a marker presses it', () => {
    const { onMarkerPress } = renderMap();

    fireEvent.press(getNativeChildren('NativeMarker')[0]);

    expect(onMarkerPress).toHaveBeenCalledWith('dot');
  });

  test('a tap 18 points beside a marker presses it', () => {
    const { onMarkerPress } = renderMap();

    pressMap(0, 10.57);

    expect(onMarkerPress).toHaveBeenCalledWith('dot');
  });

  test('a tap in a cell presses it', () => {
    const { onCellPress } = renderMap();

    pressMap(0.25, 10.25);

    expect(onCellPress).toHaveBeenCalledWith('cell');
  });

  test('a tap on the selection ring presses the waypoint below it', () => {
    const { onMarkerPress } = renderMap({
      markers: [
        { id: 'ring', kind: 'selection', lat: 0, lon: 10 },
        { id: 'note', kind: 'waypoint', lat: 0, lon: 10 },
      ],
    });

    fireEvent.press(getNativeChildren('NativeMarker')[0]);

    expect(onMarkerPress).toHaveBeenCalledWith('note');
  });

  test('a dot is not tappable, because iOS would center the map on it', () => {
    renderMap();

    expect(getNativeChildren('NativeMarker')[0].props.tappable).toBe(false);
  });

  test('the selection ring cannot be pressed', () => {
    const { onMarkerPress } = renderMap({
      markers: [{ id: 'ring', kind: 'selection', lat: 0, lon: 10 }],
    });

    fireEvent.press(getNativeChildren('NativeMarker')[0]);

    expect(onMarkerPress).not.toHaveBeenCalled();
  });
});
