import { createBackgroundTask } from '../../src/platform/backgroundTask';
import { mockAppState } from './mocks/appState';
import {
  Accuracy,
  createLocation,
  executeTask,
  locationState,
  resetLocation,
} from './mocks/expoLocation';

jest.mock('expo-location', () => jest.requireActual('./mocks/expoLocation'));
jest.mock('expo-task-manager', () => jest.requireActual('./mocks/expoTaskManager'));

beforeEach(() => {
  resetLocation();
  mockAppState('active');
});

async function startTask(handler = jest.fn()) {
  const task = createBackgroundTask();
  task.define(handler);
  await task.start({
    intervalMs: 900_000,
    accuracyMode: 'balanced',
    notificationTitle: 'Title',
    notificationBody: 'Body',
  });
  return { task, handler };
}

it('starts updates that continue on a stationary phone, under a foreground service', async () => {
  await startTask();
  expect(locationState.task?.options).toEqual({
    accuracy: Accuracy.Balanced,
    timeInterval: 900_000,
    distanceInterval: 0,
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

it('passes only the newest location of a batch', async () => {
  const { handler } = await startTask();
  await executeTask({ locations: [1, 2, 3].map((latitude) => createLocation({ latitude })) });
  expect(handler.mock.calls).toMatchObject([[{ lat: 3 }]]);
});

it.each([
  ['a location error', null],
  ['an empty batch', { locations: [] }],
])('ignores %s', async (_description, data) => {
  const { handler } = await startTask();
  await executeTask(data);
  expect(handler).not.toHaveBeenCalled();
});

it('finishes only when the handler has', async () => {
  await startTask(jest.fn(() => new Promise(() => {})));
  const onFinish = jest.fn();
  void executeTask().then(onFinish);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onFinish).not.toHaveBeenCalled();
});

it('stops the updates and the foreground service', async () => {
  await (await startTask()).task.stop();
  expect(locationState).toMatchObject({ task: null, isForegroundServiceRunning: false });
});

it('accepts a stop when the task is not started', async () => {
  await expect(createBackgroundTask().stop()).resolves.toBeUndefined();
});
