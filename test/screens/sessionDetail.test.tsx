import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { offsetCoordinates, SURVEY_ORIGIN } from '../../dev/simulation/survey';
import { VALUE_AXIS_WIDTH } from '../../src/components/sessions/graph/AxisLabel';
import { getChunkKey } from '../../src/services/sessions/sessionKeys';
import type { MapMarker } from '../../src/types/map';
import { createBoundsAround } from '../../src/utils/geo';
import type { FakePlatform } from '../fakes/createFakePlatform';
import {
  advanceTime,
  navigateWithButton,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  createTestReadings,
  createTestWaypoint,
  NO_POSITION,
  seedSession,
  SESSION_START_MS,
} from '../support/sessionFixtures';

const SESSION_ID = 'quarry';
const PLOT_SIZE = { width: 300, height: 100 };
const HIDDEN = { includeHiddenElements: true };
/** Longer than a stream of 12 chunks, which yields after each. */
const STREAM_MS = 50;

/** 61 readings, 2,000 nT above the model and rising by 1 nT each, with a spike at index 40. */
const READINGS = createTestReadings(61, (index) => ({ f: index === 40 ? 55_530 : 54_000 + index }));
const WAYPOINT = createTestWaypoint({ timeMs: READINGS[10].timeMs, note: 'Gate post' });

async function openSession(options: Parameters<typeof seedSession>[1] = {}) {
  const app = await renderApp({
    seed: (services) =>
      seedSession(services, { id: SESSION_ID, name: 'Quarry', readings: READINGS, ...options }),
  });
  await openTab('Data');
  await navigateWithButton(/Quarry/);
  return app;
}

async function openRecordingSession() {
  const app = await renderApp();
  await pressControl('Start');
  await advanceTime(5500);
  await openTab('Data');
  await navigateWithButton(/Recording, /);
  return app;
}

async function showPane(name: 'Graph' | 'Map' | 'Summary') {
  await pressControl(name, 'radio');
}

async function layOutGraph() {
  for (const view of screen.getAllByTestId(/series-plot|time-axis/, HIDDEN)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: PLOT_SIZE } });
  }
  await advanceTime(0);
}

function scrubTo(fraction: number) {
  const x = VALUE_AXIS_WIDTH + fraction * PLOT_SIZE.width;
  act(() =>
    fireGestureHandler(getByGestureTestId('graph-scrub'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, x },
      { state: State.END },
    ]),
  );
}

const getGraph = () => screen.getByRole('adjustable');
const getGraphSummary = (): string => getGraph().props['aria-label'];
const getChartPaths = (name: string) =>
  within(screen.getByTestId(`chart-${name}`, HIDDEN))
    .UNSAFE_getAllByType(Path)
    .map((path) => path.props);
const getSolidPath = (name: string): string =>
  getChartPaths(name).find((path) => path.d && !path.strokeDasharray)?.d;

function getMarkers<Kind extends MapMarker['kind']>(platform: FakePlatform, kind: Kind) {
  return platform
    .getMapProps()
    .markers.filter((marker): marker is MapMarker & { kind: Kind } => marker.kind === kind);
}

async function pressMarker(platform: FakePlatform, { id }: MapMarker) {
  await act(async () => platform.getMapProps().onMarkerPress(id));
}

test('shows the duration, reading count and mean F', async () => {
  await openSession({ readings: createTestReadings(120) });

  expect(screen.getByLabelText('Duration: 2 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Readings: 120')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mean F: 52,000 nT')).toBeOnTheScreen();
});

describe('the graph', () => {
  test('has a text summary of F, Z and H', async () => {
    await openSession();

    expect(getGraphSummary()).toContain(
      'Total F from 54,000 to 55,530 nanotesla. Down Z from 48,000 to 48,000 nanotesla. Horizontal H from 20,000 to 20,000 nanotesla.',
    );
  });

  test('starts with the most unusual reading selected', async () => {
    await openSession();

    expect(getGraph()).toHaveAccessibilityValue({ text: /Total F 55,530/ });
  });

  test('hides a series that is toggled off', async () => {
    await openSession();

    await pressControl('Down Z', 'checkbox');
    await layOutGraph();

    const charts = screen.getAllByTestId(/^chart-[fzh]$/, HIDDEN);
    expect(charts.map((chart) => chart.props.testID)).toEqual(['chart-f', 'chart-h']);
  });

  test('draws model F dashed', async () => {
    await openSession();
    await layOutGraph();

    expect(getChartPaths('f').filter((path) => path.strokeDasharray && path.d)).toHaveLength(1);
  });

  test("draws the line across exactly the plot, given chart-kit's fixed padding", async () => {
    await openSession();
    await layOutGraph();

    // Z is constant, so its line is at half height. The padding is 10 at the left and 16 at the top.
    expect(getSolidPath('z')).toMatch(/^M 10 66 .* L 310 66$/);
  });

  test('breaks the line at a gap', async () => {
    await openSession({ readings: READINGS.filter((_, index) => index < 20 || index > 30) });
    await layOutGraph();

    expect(getSolidPath('f').match(/M/g)).toHaveLength(2);
  });

  test('selects the reading under a scrubbing finger', async () => {
    await openSession();
    await layOutGraph();

    scrubTo(0.25);

    expect(getGraph()).toHaveAccessibilityValue({ text: /Total F 54,015/ });
  });

  test('does not re-render the charts while scrubbing', async () => {
    await openSession();
    await layOutGraph();
    const chartProps = screen.UNSAFE_getAllByType(LineChart).map((chart) => chart.props);

    scrubTo(0.25);

    const rerenderedCharts = screen
      .UNSAFE_getAllByType(LineChart)
      .filter((chart, index) => chart.props !== chartProps[index]);
    expect(chartProps).toHaveLength(3);
    expect(rerenderedCharts).toHaveLength(0);
  });

  test('lets a screen reader step to the next reading', async () => {
    await openSession();

    fireEvent(getGraph(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getGraph()).toHaveAccessibilityValue({ text: /Total F 54,041/ });
  });

  test('zooms in around the selected reading', async () => {
    await openSession();

    await pressControl('Zoom in');

    expect(getGraphSummary()).toContain('Total F from 54,030 to 55,530');
  });

  test('zooms in with a pinch', async () => {
    await openSession();
    await layOutGraph();

    const pinch = { scale: 3, focalX: VALUE_AXIS_WIDTH };
    act(() => fireGestureHandler(getByGestureTestId('graph-pinch'), [pinch, pinch]));
    await advanceTime(0);

    expect(getGraphSummary()).toContain('Total F from 54,000 to 54,020');
  });

  test('moves a zoomed range', async () => {
    await openSession();
    await pressControl('Zoom in');

    await pressControl('Show earlier');

    expect(getGraphSummary()).toContain('Total F from 54,020 to 55,530');
  });

  test('returns to the whole session', async () => {
    await openSession();
    await pressControl('Zoom in');

    await pressControl('Show all');

    expect(getGraphSummary()).toContain('Total F from 54,000 to 55,530');
  });
});

describe('the anomaly view', () => {
  test('removes the median offset by default', async () => {
    await openSession();

    await pressControl('Anomaly', 'checkbox');

    expect(getGraphSummary()).toContain('F minus Model F from −30 to +1,500 nanotesla');
  });

  test('can keep the offset', async () => {
    await openSession();
    await pressControl('Anomaly', 'checkbox');

    await pressControl('Remove median offset', 'switch');

    expect(getGraphSummary()).toContain('F minus Model F from +2,000 to +3,530 nanotesla');
  });

  test('colors the map on a diverging ramp with the median at its center', async () => {
    const { platform } = await openSession();
    await showPane('Map');

    await pressControl('Anomaly', 'checkbox');

    expect(getMarkers(platform, 'dot')[30].color).toEqual({ ramp: 'diverging', fraction: 0.5 });
  });
});

describe('the map', () => {
  test('has a dot for each positioned reading, colored by F', async () => {
    const fields = [{ f: 52_000 }, NO_POSITION, { f: 52_150 }];
    const readings = createTestReadings(3, (index) => fields[index]);
    const { platform } = await openSession({ readings });

    await showPane('Map');

    expect(getMarkers(platform, 'dot')).toMatchObject([
      { lat: readings[0].lat, color: { ramp: 'sequential', fraction: 0 } },
      { lat: readings[2].lat, color: { ramp: 'sequential', fraction: 0.75 } },
    ]);
  });

  test('shows the values of a pressed dot', async () => {
    const { platform } = await openSession();
    await showPane('Map');

    await pressMarker(platform, getMarkers(platform, 'dot')[7]);

    expect(screen.getByText('54,007')).toBeOnTheScreen();
    expect(screen.getByText(/Z 48,000 · H 20,000 · ± 4 m/)).toBeOnTheScreen();
  });

  test('shows every reading of a large session in a zoomed area', async () => {
    const readings = createTestReadings(12_000);
    const { platform } = await openSession({ readings });
    await showPane('Map');

    const area = createBoundsAround({ lat: readings[5500].lat!, lon: readings[5500].lon! }, 50);
    await act(async () => platform.getMapProps().onVisibleBoundsChange(area));

    expect(getMarkers(platform, 'dot')).toHaveLength(89);
  });

  test('replaces the dots with cells in the heat map', async () => {
    const { platform } = await openSession();
    await showPane('Map');

    await pressControl('Heat map', 'checkbox');

    expect(platform.getMapProps().cells).toHaveLength(17);
    expect(getMarkers(platform, 'dot')).toEqual([]);
  });

  test('keeps the heat map after a visit to the graph', async () => {
    await openSession();
    await showPane('Map');
    await pressControl('Heat map', 'checkbox');

    await showPane('Graph');
    await showPane('Map');

    expect(screen.getByRole('checkbox', { name: 'Heat map' })).toBeChecked();
  });

  test('scales the heat map to an anomaly that covers only two cells', async () => {
    const readings = createTestReadings(1000, (index) => ({
      ...offsetCoordinates(SURVEY_ORIGIN, { northM: 4 * (index % 12), eastM: 0.6 * (index / 12) }),
      f: index % 12 === 5 && index / 12 < 13 ? 52_750 : 52_000,
    }));
    await openSession({ readings });
    await showPane('Map');

    await pressControl('Heat map', 'checkbox');

    expect(screen.getByRole('img', { name: /^Color scale.* to 52,800$/ })).toBeOnTheScreen();
  });

  test('returns to the whole track from an empty area', async () => {
    const { platform } = await openSession();
    await showPane('Map');
    const initialBounds = platform.getMapProps().cameraBounds;
    const emptyArea = createBoundsAround({ lat: 0, lon: 0 }, 50);
    await act(async () => platform.getMapProps().onVisibleBoundsChange(emptyArea));

    await pressControl('Show all readings');

    // Only another bounds object moves the camera.
    expect(platform.getMapProps().cameraBounds).not.toBe(initialBounds);
    expect(platform.getMapProps().cameraBounds).toEqual(initialBounds);
  });

  test('shows the median of a pressed cell', async () => {
    const { platform } = await openSession();
    await showPane('Map');
    await pressControl('Heat map', 'checkbox');

    const { cells, onCellPress } = platform.getMapProps();
    act(() => onCellPress(cells[0].id));

    expect(screen.getByText('54,002')).toBeOnTheScreen();
    expect(screen.getByText('Median of 4 readings in a 4 m cell')).toBeOnTheScreen();
  });
});

describe('linked selection', () => {
  test('a reading selected on the graph is selected on the map', async () => {
    const { platform } = await openSession();
    await layOutGraph();
    scrubTo(0.25);

    await showPane('Map');

    expect(getMarkers(platform, 'selection')).toMatchObject([{ lat: READINGS[15].lat }]);
  });

  test('a reading selected on the map is selected on the graph', async () => {
    const { platform } = await openSession();
    await showPane('Map');
    await pressMarker(platform, getMarkers(platform, 'dot')[7]);

    await showPane('Graph');

    expect(getGraph()).toHaveAccessibilityValue({ text: /Total F 54,007/ });
  });

  test('a zoomed graph moves to the reading selected on the map', async () => {
    const { platform } = await openSession();
    await pressControl('Zoom in');
    await showPane('Map');
    await pressMarker(platform, getMarkers(platform, 'dot')[7]);

    await showPane('Graph');

    expect(getGraphSummary()).toContain('Total F from 54,000 to 54,020');
  });
});

describe('the summary', () => {
  test('shows the statistics of F, the distance and the quality shares', async () => {
    await openSession();

    await showPane('Summary');

    expect(screen.getByLabelText('Minimum F: 54,000 nT')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maximum F: 55,530 nT')).toBeOnTheScreen();
    expect(screen.getByLabelText('Standard deviation: 191 nT')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Distance walked: [56]\d m/)).toBeOnTheScreen();
    expect(screen.getByText('Good 100%')).toBeOnTheScreen();
  });

  test('shows a whole percentage without a decimal', async () => {
    const readings = createTestReadings(100, (index) => ({ quality: index < 7 ? 'poor' : 'good' }));
    await openSession({ readings });

    await showPane('Summary');

    expect(screen.getByText('Poor 7%')).toBeOnTheScreen();
  });

  test('jumps to the strongest anomaly on the graph', async () => {
    await openSession();
    await layOutGraph();
    scrubTo(0);
    await showPane('Summary');

    await pressControl('Show on graph');

    expect(getGraph()).toHaveAccessibilityValue({ text: /F minus Model F \+1,500/ });
  });

  test('jumps to the strongest anomaly on the map', async () => {
    const { platform } = await openSession();
    await layOutGraph();
    scrubTo(0);
    await showPane('Summary');

    await pressControl('Show on map');

    expect(getMarkers(platform, 'selection')).toMatchObject([{ lat: READINGS[40].lat }]);
  });

  test('of a large session can be cancelled', async () => {
    await openSession({ readings: createTestReadings(12_000) });
    await showPane('Summary');

    await pressControl('Cancel');
    await advanceTime(STREAM_MS);

    expect(screen.getByRole('button', { name: 'Calculate summary' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Minimum F/)).toBeNull();
  });

  test('can be calculated after a cancellation', async () => {
    await openSession({ readings: createTestReadings(12_000) });
    await showPane('Summary');
    await pressControl('Cancel');

    await pressControl('Calculate summary');
    await advanceTime(STREAM_MS);

    expect(screen.getByLabelText('Minimum F: 52,000 nT')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  test('show their note when pressed on the graph', async () => {
    await openSession({ waypoints: [WAYPOINT] });

    await pressControl('Marker 1');

    expect(screen.getByText('Gate post')).toBeOnTheScreen();
  });

  test('show on the graph also when older than the first reading', async () => {
    await openSession({ waypoints: [{ ...WAYPOINT, timeMs: SESSION_START_MS }] });

    expect(screen.getByRole('button', { name: 'Marker 1' })).toBeOnTheScreen();
  });

  test('show their note when pressed on the map', async () => {
    const { platform } = await openSession({ waypoints: [WAYPOINT] });
    await showPane('Map');

    await pressMarker(platform, getMarkers(platform, 'waypoint')[0]);

    expect(screen.getByText('Gate post')).toBeOnTheScreen();
  });

  test('keep an edited note', async () => {
    const { services } = await openSession({ waypoints: [WAYPOINT] });
    await showPane('Summary');

    await pressControl('Edit note of marker 1');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Well <casing> & "pipe"');
    await pressControl('Save');

    expect(screen.getByText('Well <casing> & "pipe"')).toBeOnTheScreen();
    expect(await services.sessions.listWaypoints(SESSION_ID)).toEqual([
      { ...WAYPOINT, note: 'Well <casing> & "pipe"' },
    ]);
  });

  test('are deleted after a confirmation', async () => {
    await openSession({ waypoints: [WAYPOINT] });
    await showPane('Summary');

    await pressControl('Delete marker 1');
    await pressControl('Delete');

    expect(screen.getByText(/^No markers/)).toBeOnTheScreen();
  });
});

describe('Rename', () => {
  test('changes the title', async () => {
    await openSession();

    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Old mine');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Old mine' })).toBeOnTheScreen();
  });

  test('refuses an empty name', async () => {
    await openSession();

    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    await pressControl('Save');

    expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  async function confirmDeletion() {
    await pressControl('Delete recording');
    await navigateWithButton('Delete');
  }

  test('returns to the list without the session', async () => {
    await openSession();

    await confirmDeletion();

    expect(screen.getByRole('heading', { name: 'No recordings yet' })).toBeOnTheScreen();
  });

  test('keeps the session when cancelled', async () => {
    const { services } = await openSession();

    await pressControl('Delete recording');
    await pressControl('Cancel');

    expect(await services.sessions.listSessions()).toHaveLength(1);
  });

  test('stops a session that is recording', async () => {
    const { services } = await openRecordingSession();

    await confirmDeletion();

    expect(services.store.get(services.recorder.isRecordingAtom)).toBe(false);
    expect(await services.sessions.listSessions()).toEqual([]);
  });

  test('ends a running export without a share sheet or an error', async () => {
    const { platform } = await openSession({ readings: createTestReadings(12_000) });
    await pressControl('Export CSV');

    await confirmDeletion();

    expect(platform.fileExporter.sharedFiles).toEqual([]);
    expect(screen.getByText('Recording deleted')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a session without readings says so and offers no export', async () => {
    await openSession({ readings: [] });

    expect(screen.getByRole('heading', { name: 'No readings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
  });

  test('a session without readings still lists its markers', async () => {
    await openSession({ readings: [], waypoints: [WAYPOINT] });

    expect(screen.getByText('Gate post')).toBeOnTheScreen();
  });

  test('a single reading is drawn as a dot', async () => {
    await openSession({ readings: createTestReadings(1) });
    await layOutGraph();

    const chart = within(screen.getByTestId('chart-f', HIDDEN));
    expect(chart.getAllByTestId(/line-dot/, HIDDEN)).toHaveLength(1);
  });

  test('a session without positions explains the missing map', async () => {
    await openSession({ readings: createTestReadings(3, () => NO_POSITION) });

    await showPane('Map');

    expect(screen.getByRole('heading', { name: 'No positions to map' })).toBeOnTheScreen();
  });

  test('a session without model values explains the missing anomaly view', async () => {
    await openSession({ readings: createTestReadings(3, () => ({ modelF: null })) });

    expect(screen.getByText(/^No Model F or anomaly/)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Anomaly' })).toBeNull();
  });

  test('a session that is recording shows new readings on Refresh', async () => {
    await openRecordingSession();
    await advanceTime(10_000);

    await pressControl('Refresh');

    expect(screen.getByText('Still recording. Showing the first 16 readings.')).toBeOnTheScreen();
  });

  test('an unreadable chunk is reported beside the rest of the graph', async () => {
    const { platform } = await openSession({ readings: createTestReadings(2500) });
    await platform.keyValueStore.setItem(getChunkKey(SESSION_ID, 1), '{');

    await showPane('Map');
    await showPane('Graph');
    await advanceTime(STREAM_MS);

    expect(screen.getByText(/^1,000 readings are damaged/)).toBeOnTheScreen();
    expect(getGraphSummary()).toContain('1 gap.');
  });

  test('a session that was shared earlier shows that in place of the Share button', async () => {
    const { services } = await openSession();
    await navigateWithButton('Back');
    const progress = { state: 'uploaded', nextSequence: READINGS.length } as const;
    await act(() => services.sessions.updateShareProgress(SESSION_ID, progress));

    await navigateWithButton(/Quarry/);

    expect(screen.getByText('Shared')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Share/ })).toBeNull();
  });

  test('a session that is deleted elsewhere says so', async () => {
    const { services } = await openSession();

    await act(() => services.sessions.deleteAllSessions());

    expect(screen.getByRole('heading', { name: 'This recording is gone' })).toBeOnTheScreen();
  });
});
