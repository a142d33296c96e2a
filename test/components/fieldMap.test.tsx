import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FieldMap } from '../../src/components/map/FieldMap';
import { ServicesContext } from '../../src/hooks/useServices';
import { createServices } from '../../src/services/createServices';
import type { MapBounds, MapMarker } from '../../src/types/map';
import { getBoundsCenter, getLongitudeSpan } from '../../src/utils/geo';
import { createFakePlatform } from '../fakes/createFakePlatform';

const CHIP_TEXT = 'Map tiles unavailable';
/** With the camera's margin, the 280 points of the map show 0.014°, or 1,557 m. */
const BOUNDS = { minLat: -0.005, minLon: 9.995, maxLat: 0.005, maxLon: 10.005 };
const SIZE = { width: 280, height: 400 };
const CENTER = { x: 140, y: 200 };
const COLOR = { ramp: 'sequential', fraction: 0 } as const;
const DOT: MapMarker = { id: 'dot', kind: 'dot', lat: 0, lon: 10, color: COLOR };

type FieldMapProps = ComponentProps<typeof FieldMap>;

function renderFieldMap(props: Partial<FieldMapProps> = {}, platform = createFakePlatform()) {
  const services = createServices(platform);
  const handlers = {
    onMarkerPress: jest.fn(),
    onCellPress: jest.fn(),
    onVisibleBoundsChange: jest.fn<void, [MapBounds]>(),
  };
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView>
          <FieldMap
            summary="One reading"
            cameraBounds={BOUNDS}
            style={SIZE}
            {...handlers}
            {...props}
          />
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>,
  );
  const getVisibleBounds = () => handlers.onVisibleBoundsChange.mock.lastCall![0];
  return { platform, getVisibleBounds, ...handlers };
}

function layOutGrid() {
  fireEvent(screen.getByTestId('grid-map'), 'layout', { nativeEvent: { layout: SIZE } });
}

async function renderGridMap(props: Partial<FieldMapProps> = {}) {
  const result = renderFieldMap(props, { ...createFakePlatform(), MapView: null });
  layOutGrid();
  await advanceTime(0);
  return result;
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function tapAt(x: number, y: number) {
  act(() => fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x, y }]));
}

describe('choosing the map', () => {
  test("the platform's map stays once it has loaded", async () => {
    const { platform } = renderFieldMap({ markers: [DOT] });

    act(() => platform.getMapProps().onLoad());
    await advanceTime(60_000);

    expect(platform.getMapProps().markers).toEqual([DOT]);
    expect(screen.queryByText(CHIP_TEXT)).toBeNull();
  });

  test('a build without a map key shows the grid', async () => {
    await renderGridMap();

    expect(screen.getByText(CHIP_TEXT)).toBeOnTheScreen();
  });

  test('tiles that do not load within 10 s give way to the grid', async () => {
    renderFieldMap();

    await advanceTime(10_000);

    expect(screen.getByText(CHIP_TEXT)).toBeOnTheScreen();
  });

  test('going offline continues on the grid at the same view', async () => {
    const { platform, getVisibleBounds } = renderFieldMap();
    act(() =>
      platform
        .getMapProps()
        .onVisibleBoundsChange({ minLat: 0, minLon: 20, maxLat: 1, maxLon: 21 }),
    );

    act(() => platform.connectivity.setConnected(false));
    layOutGrid();
    await advanceTime(0);

    expect(getVisibleBounds()).toMatchObject({ minLon: 20, maxLon: 21 });
  });

  test("a regained connection brings the platform's map back", async () => {
    const { platform } = renderFieldMap();
    act(() => platform.connectivity.setConnected(false));
    await advanceTime(0);

    act(() => platform.connectivity.setConnected(true));

    expect(screen.queryByTestId('grid-map')).toBeNull();
  });
});

test('a screen reader gets the summary', async () => {
  await renderGridMap();

  expect(screen.getByRole('img', { name: 'One reading' })).toBeOnTheScreen();
});

test("the scale bar also shows on the platform's map", () => {
  const { platform } = renderFieldMap();

  act(() =>
    platform
      .getMapProps()
      .onVisibleBoundsChange({ minLat: 59.9, minLon: 10, maxLat: 60.1, maxLon: 10.2 }),
  );

  // The view is 11.1 km wide at this latitude.
  expect(screen.getByLabelText('Map scale: 2 km')).toBeOnTheScreen();
});

test('a compact map has no chip, scale bar or buttons', async () => {
  await renderGridMap({ isCompact: true });

  expect(screen.queryByText(CHIP_TEXT)).toBeNull();
  expect(screen.queryByLabelText(/Map scale/)).toBeNull();
  expect(screen.queryByRole('button')).toBeNull();
});

describe('the grid map', () => {
  test('shows a single position with 40 m around it', async () => {
    const { getVisibleBounds } = await renderGridMap({
      cameraBounds: { minLat: 0, minLon: 10, maxLat: 0, maxLon: 10 },
    });

    expect(getLongitudeSpan(getVisibleBounds()) * 111_195).toBeCloseTo(40, 0);
  });

  test.each([
    ['Zoom in', 0.007],
    ['Zoom out', 0.028],
  ])('"%s" changes the width to %f°', async (name, expectedSpan) => {
    const { getVisibleBounds } = await renderGridMap();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(getLongitudeSpan(getVisibleBounds())).toBeCloseTo(expectedSpan, 6);
  });

  test('a drag to the right reveals the west', async () => {
    const { getVisibleBounds } = await renderGridMap();

    act(() =>
      fireGestureHandler(getByGestureTestId('map-pan'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX: 0 },
        { translationX: 40 },
        { translationX: 100 },
        { state: State.END, translationX: 100 },
      ]),
    );

    expect(getBoundsCenter(getVisibleBounds()).lon).toBeCloseTo(9.995, 6);
  });

  test('a pinch zooms by its scale', async () => {
    const { getVisibleBounds } = await renderGridMap();
    const focus = { focalX: CENTER.x, focalY: CENTER.y };

    act(() =>
      fireGestureHandler(getByGestureTestId('map-pinch'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, scale: 1, ...focus },
        { scale: 2, ...focus },
        { scale: 4, ...focus },
        { state: State.END, scale: 4, ...focus },
      ]),
    );

    expect(getLongitudeSpan(getVisibleBounds())).toBeCloseTo(0.0035, 6);
  });

  test('a tap presses the nearest dot within reach', async () => {
    const { onMarkerPress } = await renderGridMap({
      markers: [DOT, { ...DOT, id: 'east', lon: 10.0015 }],
    });

    tapAt(CENTER.x + 18, CENTER.y);

    expect(onMarkerPress.mock.calls).toEqual([['east']]);
  });

  test('a tap far from every dot presses none', async () => {
    const { onMarkerPress } = await renderGridMap({ markers: [DOT] });

    tapAt(CENTER.x + 30, CENTER.y);

    expect(onMarkerPress).not.toHaveBeenCalled();
  });

  test('a waypoint takes the tap from the dot below it', async () => {
    const { onMarkerPress } = await renderGridMap({
      markers: [DOT, { id: 'note', kind: 'waypoint', lat: 0, lon: 10.0002 }],
    });

    tapAt(CENTER.x, CENTER.y);

    expect(onMarkerPress.mock.calls).toEqual([['note']]);
  });

  test('a tap in a cell presses it', async () => {
    const { onCellPress } = await renderGridMap({
      cells: [{ id: 'cell', bounds: BOUNDS, color: COLOR }],
    });

    tapAt(CENTER.x, CENTER.y);

    expect(onCellPress).toHaveBeenCalledWith('cell');
  });
});
