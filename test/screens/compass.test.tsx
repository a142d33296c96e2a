import { act, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';

import * as dialFaceModule from '../../src/components/compass/DialFace';
import * as appTextModule from '../../src/components/ui/AppText';
import type { Services } from '../../src/services/createServices';
import { SENSOR_TIMEOUT_MS } from '../../src/services/recording/fieldSampler';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { DENIED, UNDETERMINED } from '../fakes/FakeLocationProvider';
import {
  advanceTime,
  navigateWithButton,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';

const UPDATE_INTERVAL_MS = 100;

let platform: FakePlatform;

beforeEach(() => {
  // The declination at the fake position is 7.5° east.
  platform = createFakePlatform();
  platform.sensors.attitude = { heading: 30.7, pitch: 0.6, roll: 0.9 };
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function openCompass(seed?: (services: Services) => Promise<unknown>) {
  const { services } = await renderApp({ platform, seed });
  await openTab('Compass');
  await advanceTime(2 * UPDATE_INTERVAL_MS);
  return services;
}

/** Renders after each update. One longer `advanceTime` would batch the updates into one render. */
async function turnTo(heading: number) {
  platform.sensors.attitude = { ...platform.sensors.attitude, heading };
  for (let updateIndex = 0; updateIndex < 15; updateIndex += 1) {
    await advanceTime(UPDATE_INTERVAL_MS);
  }
}

describe('heading', () => {
  it('is readable in both references', async () => {
    await openCompass();

    expect(
      screen.getByLabelText('True heading 38°, northeast. Magnetic heading 31°.'),
    ).toHaveTextContent('38°NETrue heading · magnetic 31°');
  });

  it('follows the phone', async () => {
    await openCompass();

    await turnTo(99.7);

    expect(screen.getByText('107°')).toBeOnTheScreen();
  });

  it('turns the dial by 2° from 359° to 1°, on the native driver', async () => {
    platform.location.position = null;
    const timingSpy = jest.spyOn(Animated, 'timing');
    const getLastAnimation = () => timingSpy.mock.lastCall?.[1];
    await openCompass();
    await turnTo(359);
    const startAngle = Number(getLastAnimation()?.toValue);

    await turnTo(1);

    expect(getLastAnimation()).toMatchObject({
      toValue: expect.closeTo(startAngle + 2, 0),
      useNativeDriver: true,
    });
  });

  it('says that it follows the camera when the phone is upright', async () => {
    platform.sensors.attitude = { heading: 90, pitch: 90, roll: 0 };

    await openCompass();

    expect(screen.getByText('Following the camera')).toBeOnTheScreen();
  });
});

describe('warning under the dial', () => {
  const WARNING = 'Heading may be wrong';

  it.each([
    ['medium', 0],
    ['low', 1],
    ['unreliable', 1],
  ] as const)('at %s accuracy appears %d times', async (accuracy, warningCount) => {
    platform.location.compassAccuracy = accuracy;

    await openCompass();

    expect(screen.queryAllByText(WARNING)).toHaveLength(warningCount);
  });

  it('appears near the magnetic pole', async () => {
    platform.location.position = { lat: 88, lon: 140, altM: 0, horizAccM: 4 };

    await openCompass();

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });
});

describe('declination', () => {
  it('is shown offline', async () => {
    platform.connectivity.setConnected(false);

    await openCompass();

    expect(screen.getByLabelText('Declination: 7.5° E')).toBeOnTheScreen();
  });

  it('is marked W where it is negative', async () => {
    jest.setSystemTime(new Date('2017-01-01T12:00:00Z'));
    platform.location.position = { lat: 44.65, lon: -63.57, altM: 0, horizAccM: 4 };

    await openCompass();

    expect(screen.getByLabelText('Declination: 17.5° W')).toBeOnTheScreen();
  });

  it('has a warning near the magnetic pole', async () => {
    platform.location.position = { lat: 88, lon: 140, altM: 0, horizAccM: 4 };

    await openCompass();

    expect(screen.getByText('Declination is unreliable here')).toBeOnTheScreen();
  });

  it('shows the age of a position that is not current', async () => {
    await openCompass();

    platform.location.position = null;
    jest.setSystemTime(new Date('2027-01-10T12:12:00Z'));
    await advanceTime(UPDATE_INTERVAL_MS);

    expect(screen.getByText('Declination is for your position 12 min ago.')).toBeOnTheScreen();
  });

  it('has a notice after the model has expired', async () => {
    jest.setSystemTime(new Date('2031-03-01T12:00:00Z'));

    await openCompass();

    expect(screen.getByText(/^Declination is an estimate/)).toBeOnTheScreen();
  });
});

describe('without a position', () => {
  it('shows the magnetic heading and says what true north needs', async () => {
    platform.location.position = null;

    await openCompass();

    expect(screen.getByLabelText('Magnetic heading 31°, northeast.')).toBeOnTheScreen();
    expect(screen.getByText('True north needs a location')).toBeOnTheScreen();
  });

  it('shows true north after the user allows location', async () => {
    platform.location.foregroundPermission = UNDETERMINED;
    await openCompass();

    await pressControl('Allow location');
    await advanceTime(2 * UPDATE_INTERVAL_MS);

    expect(screen.getByText('True north')).toBeOnTheScreen();
  });

  it('offers the system settings after a denial', async () => {
    platform.location.foregroundPermission = DENIED;
    await openCompass();

    await pressControl('Open system settings');

    expect(platform.device.systemSettingsOpenCount).toBe(1);
  });

  it('says when location services are off', async () => {
    platform.location.areServicesEnabled = false;

    await openCompass();

    expect(screen.getByText(/^Location is turned off\. Turn it on/)).toBeOnTheScreen();
  });
});

describe('level', () => {
  it('shows pitch and roll', async () => {
    await openCompass();

    expect(screen.getByLabelText('Pitch / roll: 0.6° / 0.9°')).toBeOnTheScreen();
  });

  it('is level within 2°', async () => {
    await openCompass();

    expect(screen.getByRole('img', { name: 'The phone is level' })).toBeOnTheScreen();
  });

  it('is not level face down, and says how to hold the phone', async () => {
    platform.sensors.attitude = { heading: 0, pitch: 0, roll: 180 };

    await openCompass();

    expect(screen.getByRole('img', { name: 'The phone is not level' })).toBeOnTheScreen();
    expect(screen.getByText('Hold the phone level, screen up')).toBeOnTheScreen();
  });
});

describe('accuracy', () => {
  it('acceptance check 11: low accuracy shows "Low" and the calibration prompt', async () => {
    platform.location.compassAccuracy = 'low';

    await openCompass();

    expect(screen.getByLabelText('Accuracy: Low')).toBeOnTheScreen();
    expect(screen.getByText(/^Move the phone in a figure-8/)).toBeOnTheScreen();
  });

  it.each([
    ['high', 'High', 0],
    ['medium', 'Medium', 0],
    ['unreliable', 'Unreliable', 1],
    [null, 'Unknown', 0],
  ] as const)('shows %s as "%s" with %d prompts', async (accuracy, label, promptCount) => {
    platform.location.compassAccuracy = accuracy;

    await openCompass();

    expect(screen.getByLabelText(`Accuracy: ${label}`)).toBeOnTheScreen();
    expect(screen.queryAllByText(/figure-8/)).toHaveLength(promptCount);
  });

  it('is Low with an interference message when F is far from the model', async () => {
    platform.sensors.field = { x: 48_000, y: 0, z: 64_000 };

    await openCompass();

    expect(screen.getByLabelText('Accuracy: Low')).toBeOnTheScreen();
    expect(screen.getByText('Magnetic interference')).toBeOnTheScreen();
  });

  it('links the calibration prompt to the sensor check', async () => {
    platform.location.compassAccuracy = 'low';
    await openCompass();

    await navigateWithButton('Check the sensor');

    expect(screen.getByRole('heading', { name: 'Sensor check' })).toBeOnTheScreen();
  });
});

describe('sensors', () => {
  it('shows "Sensor not available" without a magnetometer', async () => {
    platform.sensors.hasMagnetometer = false;

    await openCompass();

    expect(screen.getByRole('heading', { name: 'Sensor not available' })).toBeOnTheScreen();
  });

  it('says when the sensor delivers nothing', async () => {
    platform.sensors.isSuspended = true;
    await openCompass();

    await advanceTime(SENSOR_TIMEOUT_MS);

    expect(screen.getByText('No data from the sensor')).toBeOnTheScreen();
  });

  const countSubscriptions = () => ({
    sensors: platform.sensors.listenerCount,
    position: platform.location.watchedAccuracyModes.length,
    accuracy: platform.location.compassWatchCount,
  });

  it('stops the sensors and the GPS when the tab loses focus', async () => {
    await openCompass();

    await openTab('Data');

    expect(countSubscriptions()).toEqual({ sensors: 0, position: 0, accuracy: 0 });
  });

  it('stops the sensors and the GPS when the app leaves the foreground', async () => {
    await openCompass();

    act(() => platform.lifecycle.setActive(false));

    expect(countSubscriptions()).toEqual({ sensors: 0, position: 0, accuracy: 0 });
  });

  it('leaves the sensors and the GPS to a recording', async () => {
    await renderApp({ platform });
    await pressControl('Start');
    const recordingListenerCount = platform.sensors.listenerCount;
    await openTab('Compass');

    await openTab('Data');

    expect(countSubscriptions()).toEqual({
      sensors: recordingListenerCount,
      position: 1,
      accuracy: 0,
    });
  });
});

describe('render count', () => {
  async function recordRendersWhileTurningTo(heading: number) {
    const dialFaceSpy = jest.spyOn(dialFaceModule, 'DialFace');
    const textSpy = jest.spyOn(appTextModule, 'AppText');
    await openCompass();
    dialFaceSpy.mockClear();
    textSpy.mockClear();
    await turnTo(heading);
    return {
      dialFaceRenderCount: dialFaceSpy.mock.calls.length,
      renderedTexts: textSpy.mock.calls.map(([props]) => props.children),
    };
  }

  it('is zero for a phone at rest', async () => {
    expect(await recordRendersWhileTurningTo(30.7)).toEqual({
      dialFaceRenderCount: 0,
      renderedTexts: [],
    });
  });

  it('covers only the heading, once for each displayed value, while the phone turns', async () => {
    expect(await recordRendersWhileTurningTo(31.7)).toEqual({
      dialFaceRenderCount: 0,
      renderedTexts: [
        ...['39°', 'NE', 'True heading · magnetic 31°'],
        ...['39°', 'NE', 'True heading · magnetic 32°'],
      ],
    });
  });
});

describe('Kp card', () => {
  it.each([
    [0, 'Kp 0 · Quiet'],
    [4, 'Kp 4 · Active'],
    [5, 'Kp 5 · Storm'],
  ])('shows Kp %d as "%s", not stale', async (kp, expectedLabel) => {
    platform.backendServer.kp.kp = kp;

    await openCompass();

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText('Stale')).toBeNull();
  });

  it('shows the issue time', async () => {
    const { formatter } = await openCompass();

    const issueTime = formatter.formatTime(Date.parse('2027-01-10T09:00:00Z'));
    expect(screen.getByText(new RegExp(`^Issued .+ at ${issueTime}$`))).toBeOnTheScreen();
  });

  it('acceptance check 10: offline after an earlier fetch, the last value is marked stale', async () => {
    await openCompass(async (earlierServices) => {
      await earlierServices.spaceWeather.refreshKp();
      platform.connectivity.setConnected(false);
    });

    expect(screen.getByText('Kp 3 · Quiet')).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('marks a value older than 9 hours stale although the request succeeded', async () => {
    platform.backendServer.kp.issuedAt = '2027-01-10T00:00:00Z';

    await openCompass();

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('says so when no value was ever received', async () => {
    platform.connectivity.setConnected(false);

    await openCompass();

    expect(screen.getByText('No value received yet')).toBeOnTheScreen();
  });

  it('gets the value on Retry', async () => {
    platform.backendServer.behavior = 503;
    await openCompass();

    platform.backendServer.behavior = 200;
    await pressControl('Retry');

    expect(screen.getByText('Kp 3 · Quiet')).toBeOnTheScreen();
  });
});
