import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  ScrollView,
  TextInput,
  View,
  type ScaledSize,
} from 'react-native';

import type { Services } from '../../src/services/createServices';
import { LOCATE_TIMEOUT_MS } from '../../src/services/position/positionService';
import type { CalculationInput } from '../../src/types/calculation';
import { containsPoint } from '../../src/utils/geo';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { DENIED } from '../fakes/FakeLocationProvider';
import {
  advanceTime,
  navigateWithButton,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { EXTREME_TIME_ZONES, runTestsInTimeZone } from '../support/timeZones';

// Expected model values are from GeographicLib 2.1.2, for WMM2015 on 2017-01-01 at 0 km.
const BOULDER_TEXTS = { Latitude: '40.0', Longitude: '-105.0', Altitude: '0', Date: '2017-01-01' };
const BOULDER_DECLINATION = '+8.35°';
const HALIFAX_TEXTS = { Latitude: '44.65', Longitude: '63.57 W' };
const HALIFAX_INPUT: CalculationInput = {
  edition: 'WMM2015',
  lat: 44.65,
  lon: -63.57,
  altKm: 0,
  date: '2017-01-01',
};
const HALIFAX_DECLINATION = '−17.46°';
const POLE_WARNING = 'Declination is unreliable here';
const DATE_REFUSAL = 'Date outside model validity';

function setWindow(changes: Partial<ScaledSize>) {
  const window = { width: 390, height: 844, scale: 2, fontScale: 1, ...changes };
  jest.spyOn(Dimensions, 'get').mockReturnValue(window);
}

beforeEach(() => setWindow({}));
afterEach(() => jest.restoreAllMocks());

async function openCalculator(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Calculator');
  return app;
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function expectFieldText(label: string, text: string) {
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
}

async function computeField(changes: Partial<typeof BOULDER_TEXTS> = {}) {
  Object.entries({ ...BOULDER_TEXTS, ...changes }).forEach(([label, text]) =>
    enterText(label, text),
  );
  await pressControl('Compute');
}

async function saveAndGetCalculations({ store, calculations }: Services) {
  await pressControl('Save to History');
  return store.get(calculations.calculationsAtom);
}

describe('result', () => {
  test.each([
    ['a hyphen', '-105.0'],
    ['a minus sign', '−105.0'],
  ])('acceptance check 4: computes offline from a longitude with %s', async (_name, longitude) => {
    const platform = createFakePlatform();
    platform.connectivity.setConnected(false);
    await openCalculator({ platform });
    await computeField({ Longitude: longitude });

    expect(screen.getByText(BOULDER_DECLINATION)).toBeOnTheScreen();
    expect(screen.getByText('± 0.35° · −0.10° a year')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Total F: 52,252 nT, uncertainty 152 nT, −114 nT a year'),
    ).toBeOnTheScreen();
  });

  test('shows the other elements on a phone without a magnetometer', async () => {
    const platform = createFakePlatform();
    platform.sensors.hasMagnetometer = false;
    await openCalculator({ platform });
    await computeField();
    [
      'Dip I: 66.50°, uncertainty 0.22°, −0.03° a year',
      'Horizontal H: 20,837 nT, uncertainty 133 nT, −21 nT a year',
      'North X: 20,616 nT, uncertainty 138 nT, −15 nT a year',
      'East Y: 3,025 nT, uncertainty 89 nT, −40 nT a year',
      /^Down Z: 47,918 nT, uncertainty 165 nT, −11[56] nT a year$/,
    ].forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  });

  test.each([
    [{ width: 390, fontScale: 1 }, '± 152'],
    [{ width: 320, fontScale: 1 }, '± 152 nT · −114 nT a year'],
    [{ width: 390, fontScale: 2 }, '± 152 nT · −114 nT a year'],
  ])('in a window of %j the table has the cell %j', async (window, cellText) => {
    setWindow(window);
    await openCalculator();
    await computeField();
    expect(screen.getByText(cellText)).toBeOnTheScreen();
  });

  test('shows a fixed map of the position', async () => {
    const { platform } = await openCalculator();
    await computeField(HALIFAX_TEXTS);
    const { isInteractive, cameraBounds } = platform.getMapProps();
    expect(isInteractive).toBe(false);
    expect(containsPoint(cameraBounds, HALIFAX_INPUT)).toBe(true);
  });

  test('turns the compass rose counterclockwise for a west declination', async () => {
    await openCalculator();
    await computeField(HALIFAX_TEXTS);
    const star = screen.getByTestId('compass-rose-star', { includeHiddenElements: true });
    const [cosine, sine] = star.props.matrix;
    expect((Math.atan2(sine, cosine) * 180) / Math.PI).toBeCloseTo(-17.46, 2);
  });

  test('warns at the north pole, where H is below 5,000 nT', async () => {
    await openCalculator();
    await computeField({ Latitude: '90', Longitude: '0' });
    expect(screen.getByText('56,631 nT')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Horizontal H: 1,902 nT/)).toBeOnTheScreen();
    expect(screen.getByText(POLE_WARNING)).toBeOnTheScreen();
  });

  test('does not warn at the south pole, where H is above 5,000 nT', async () => {
    await openCalculator();
    await computeField({ Latitude: '-90', Longitude: '0' });
    expect(screen.getByLabelText(/^Horizontal H: 16,761 nT/)).toBeOnTheScreen();
    expect(screen.queryByText(POLE_WARNING)).toBeNull();
  });

  test.each([
    ['2014-12-31', 1],
    ['2015-01-01', 0],
  ])('a result for %s has %d notes about the epoch', async (date, noteCount) => {
    await openCalculator();
    await computeField({ Date: date });
    expect(screen.getByText('Declination')).toBeOnTheScreen();
    expect(screen.queryAllByText(/precedes the model’s epoch, 2015/)).toHaveLength(noteCount);
  });

  test.each([
    ['text', () => enterText('Latitude', '41')],
    ['toggle', () => pressControl('North. Switch to south')],
    ['edition', () => pressControl('WMM2020', 'radio')],
  ])('a changed %s removes the result', async (_name, editInput) => {
    await openCalculator();
    await computeField();
    await editInput();
    expect(screen.queryByText(BOULDER_DECLINATION)).toBeNull();
    expect(screen.getByText('Inputs changed')).toBeOnTheScreen();
  });
});

describe('input', () => {
  test('acceptance check 5: refuses 2021-05-01 as outside the model validity', async () => {
    await openCalculator();
    await computeField({ Date: '2021-05-01' });
    expect(screen.getByRole('alert', { name: DATE_REFUSAL })).toBeOnTheScreen();
    expect(screen.queryByText('Declination')).toBeNull();
  });

  test('one tap switches to the edition that covers a refused date and computes', async () => {
    await openCalculator();
    await computeField({ Date: '2021-05-01' });
    await pressControl('Use WMM2020');
    expect(screen.getByRole('radio', { name: 'WMM2020' })).toBeChecked();
    expect(screen.getByText('WMM2020 · 1 May 2021')).toBeOnTheScreen();
  });

  test('names the covered years for a date that no edition covers', async () => {
    await openCalculator();
    await computeField({ Date: '1999-05-01' });
    expect(screen.getByText(/cover 2014–2029/)).toBeOnTheScreen();
  });

  test('each invalid field names its cause', async () => {
    await openCalculator();
    await computeField({ Latitude: "12°61'", Longitude: '', Altitude: '900', Date: '01/05/2017' });
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Minutes must be below 60.',
      'Enter a longitude.',
      'Must be from −1 to 850 km.',
      'Day and month are ambiguous. Put the year first, like 2017-01-31.',
    ]);
  });

  test('editing a field hides its error until the next Compute', async () => {
    await openCalculator();
    await computeField({ Latitude: '40abc' });
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    enterText('Latitude', '40ab');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a pair pasted into Latitude fills both fields', async () => {
    await openCalculator();
    enterText('Latitude', '40.015, -105.27');
    expectFieldText('Latitude', '40.015');
    expectFieldText('Longitude', '105.27');
    expect(screen.getByRole('button', { name: 'West. Switch to east' })).toBeOnTheScreen();
  });

  test('south, west and a negative altitude need no minus key', async () => {
    const { services } = await openCalculator();
    await pressControl('North. Switch to south');
    await pressControl('East. Switch to west');
    await pressControl('Above sea level. Switch to below');
    await computeField({ Latitude: '40,5', Longitude: '105', Altitude: '0,4' });
    expect(await saveAndGetCalculations(services)).toMatchObject([
      { lat: -40.5, lon: -105, altKm: -0.4 },
    ]);
  });

  test('Today selects the current edition', async () => {
    await openCalculator();
    await pressControl('Today');
    expect(screen.getByRole('radio', { name: 'WMM2025' })).toBeChecked();
  });
});

describe('date picker', () => {
  async function openInlinePicker() {
    const platform = createFakePlatform();
    Object.assign(platform.datePicker, { presentation: 'inline' });
    await openCalculator({ platform });
    await pressControl('Open calendar');
    act(() => platform.datePicker.getProps().onSelect('2018-06-30'));
  }

  test('opens on the nearest date within the edition', async () => {
    const { platform } = await openCalculator();
    await pressControl('Open calendar');
    expect(platform.datePicker.getProps()).toMatchObject({
      date: '2019-12-31',
      minimumDate: '2014-01-01',
      maximumDate: '2019-12-31',
    });
  });

  test('a cancelled dialog closes and keeps the typed date', async () => {
    const { platform } = await openCalculator();
    enterText('Date', '5 Jan 2017');
    await pressControl('Open calendar');
    act(() => platform.datePicker.getProps().onCancel());
    expect(screen.UNSAFE_queryByType(platform.datePicker.Component)).toBeNull();
    expectFieldText('Date', '5 Jan 2017');
  });

  test('an inline picker sets the date at Done', async () => {
    await openInlinePicker();
    await pressControl('Done');
    expectFieldText('Date', '2018-06-30');
  });

  test('closing an inline picker discards its selection', async () => {
    await openInlinePicker();
    await pressControl('Close');
    expectFieldText('Date', '');
  });
});

describe.each(EXTREME_TIME_ZONES)('at UTC offset $utcOffsetHours', (zone) => {
  runTestsInTimeZone(zone);

  async function expectResultForNewYear(services: Services) {
    expect(screen.getByText('WMM2015 · 1 Jan 2017')).toBeOnTheScreen();
    // A day's shift changes F by 0.3 nT.
    expect(await saveAndGetCalculations(services)).toMatchObject([
      { date: '2017-01-01', fieldElements: { f: expect.closeTo(52252.0, 1) } },
    ]);
  }

  test('a typed date gives the same result and saved date', async () => {
    const { services } = await openCalculator();
    await computeField({ Date: '1 Jan 2017' });
    await expectResultForNewYear(services);
  });

  test('a picked date gives the same result and saved date', async () => {
    const { services, platform } = await openCalculator();
    await computeField({ Date: '' });
    await pressControl('Open calendar');
    act(() => platform.datePicker.getProps().onSelect('2017-01-01'));
    await pressControl('Compute');
    await expectResultForNewYear(services);
  });

  test('Today is the local date', async () => {
    jest.setSystemTime(new Date('2027-01-10T10:30:00Z'));
    await openCalculator();
    await pressControl('Today');
    expectFieldText('Date', zone.utcOffsetHours < 0 ? '2027-01-09' : '2027-01-11');
  });
});

describe('Locate me', () => {
  async function pressLocateMe(changes: Partial<FakePlatform['location']> = {}) {
    const platform = createFakePlatform();
    Object.assign(platform.location, changes);
    await openCalculator({ platform });
    await pressControl('Locate me');
    await advanceTime(1000);
    return platform;
  }

  test('fills the position, with the altitude in km', async () => {
    await pressLocateMe();
    enterText('Date', '2017-01-01');
    await pressControl('Compute');
    expect(screen.getByText('40.0000°N 105.0000°W · 0.274 km')).toBeOnTheScreen();
  });

  test.each([
    [568, ['Locate me', 'Latitude']],
    [844, ['Latitude', 'Locate me']],
  ])('in a window %d high, the order is %j', async (height, expectedTexts) => {
    setWindow({ height });
    await openCalculator();
    const texts = screen.getAllByText(/^(Locate me|Latitude)$/).map(({ props }) => props.children);
    expect(texts).toEqual(expectedTexts);
  });

  test('reports a timeout', async () => {
    await pressLocateMe({ position: null });
    await advanceTime(LOCATE_TIMEOUT_MS);
    expect(screen.getByText('No GPS fix')).toBeOnTheScreen();
  });

  test('offers the system settings when permission is denied', async () => {
    const platform = await pressLocateMe({ foregroundPermission: DENIED });
    await pressControl('Open system settings');
    expect(platform.device.systemSettingsOpenCount).toBe(1);
  });

  test('reports that location services are off', async () => {
    await pressLocateMe({ areServicesEnabled: false });
    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  });

  test('a late fix does not replace a coordinate typed meanwhile', async () => {
    const platform = await pressLocateMe({ position: null });
    enterText('Latitude', '12');
    platform.location.position = { lat: 40, lon: -105, altM: 0, horizAccM: 4 };
    await advanceTime(2000);
    expectFieldText('Latitude', '12');
  });

  test('a late fix fills the coordinates but keeps an altitude typed meanwhile', async () => {
    const platform = await pressLocateMe({ position: null });
    enterText('Altitude', '3');
    platform.location.position = { lat: 40, lon: -105, altM: 274, horizAccM: 4 };
    await advanceTime(2000);
    expectFieldText('Latitude', '40');
    expectFieldText('Altitude', '3');
  });
});

describe('keyboard and scrolling', () => {
  const getComputeButtonsInScrollView = () =>
    screen
      .UNSAFE_getAllByType(ScrollView)
      .flatMap((scrollView) => scrollView.findAllByProps({ accessibilityLabel: 'Compute' }));

  async function openKeyboard() {
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  }

  test('opening the keyboard scrolls the focused field and its label to the top', async () => {
    await openCalculator();
    const measureLayout: View['measureLayout'] = (_ancestor, onSuccess) =>
      onSuccess(0, 300, 150, 48);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as View);
    await openKeyboard();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 252, animated: true });
  });

  test('Compute leaves the scrolling content while the keyboard is open', async () => {
    await openCalculator();
    expect(getComputeButtonsInScrollView()).not.toHaveLength(0);
    await openKeyboard();
    expect(getComputeButtonsInScrollView()).toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Compute' })).toBeOnTheScreen();
  });

  test('Compute is outside the scrolling content on a short screen', async () => {
    setWindow({ width: 320, height: 568 });
    await openCalculator();
    expect(getComputeButtonsInScrollView()).toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Compute' })).toBeOnTheScreen();
  });

  test('Compute scrolls to the result', async () => {
    await openCalculator();
    jest
      .mocked<View['measureLayout']>(View.prototype.measureLayout)
      .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 372, 358, 900));
    await computeField();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 372, animated: true });
  });
});

describe('bearing converter', () => {
  test.each([
    ['Magnetic bearing', '100', 'True bearing', '82.5'],
    ['True bearing', '82,54', 'Magnetic bearing', '100.0'],
    ['Magnetic bearing', '10', 'True bearing', '352.5'],
    ['True bearing', '342.52', 'Magnetic bearing', '0.0'],
  ])('at 17.46° W, %s %s gives %s %s', async (typedLabel, text, otherLabel, expectedText) => {
    await openCalculator();
    await computeField(HALIFAX_TEXTS);
    enterText(typedLabel, text);
    expectFieldText(otherLabel, expectedText);
  });

  test('refuses a bearing over 360°', async () => {
    await openCalculator();
    await computeField();
    enterText('True bearing', '400');
    expect(screen.getByRole('alert', { name: 'Must be from 0° to 360°.' })).toBeOnTheScreen();
    expectFieldText('Magnetic bearing', '');
  });
});

describe('export', () => {
  test('shares every element as CSV with dot decimals in a German locale', async () => {
    const platform = createFakePlatform();
    platform.device.locale = 'de-DE';
    await openCalculator({ platform });
    await computeField();
    await pressControl('Export');

    const [{ fileName, text }] = platform.fileExporter.sharedFiles;
    expect(fileName).toBe('isogon-WMM2015-2017-01-01.csv');
    expect(text.trimEnd().split('\r\n')).toEqual([
      'edition,date,lat,lon,alt_km,element,unit,value,uncertainty,change_per_year,warning',
      'WMM2015,2017-01-01,40,-105,0,D,deg,8.348,0.348,-0.104,',
      'WMM2015,2017-01-01,40,-105,0,I,deg,66.498,0.22,-0.029,',
      'WMM2015,2017-01-01,40,-105,0,F,nT,52252,152,-114.3,',
      'WMM2015,2017-01-01,40,-105,0,H,nT,20836.7,133,-21.1,',
      'WMM2015,2017-01-01,40,-105,0,X,nT,20616,138,-15.4,',
      'WMM2015,2017-01-01,40,-105,0,Y,nT,3025.1,89,-40.4,',
      'WMM2015,2017-01-01,40,-105,0,Z,nT,47917.7,165,-115.5,',
    ]);
  });

  test('marks an unreliable declination', async () => {
    const { platform } = await openCalculator();
    await computeField({ Latitude: '90' });
    await pressControl('Export');
    expect(platform.fileExporter.sharedFiles[0].text).toMatch(/,D,deg,.*,unreliable\r\n/);
  });

  test('a double tap opens one share sheet', async () => {
    const { platform } = await openCalculator();
    await computeField();
    const button = screen.getByRole('button', { name: 'Export' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);
    expect(platform.fileExporter.sharedFiles).toHaveLength(1);
  });

  test('reports a file that cannot be written', async () => {
    const { platform } = await openCalculator();
    platform.fileExporter.isDiskFull = true;
    await computeField();
    await pressControl('Export');
    expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
  });
});

describe('History', () => {
  const saveHalifax = ({ calculations }: Services) =>
    calculations.saveCalculation(calculations.createCalculation(HALIFAX_INPUT));

  async function openHistory(seed: (services: Services) => Promise<unknown> = saveHalifax) {
    const app = await openCalculator({ seed });
    await navigateWithButton('History');
    return app;
  }

  test('starts empty', async () => {
    await openHistory(async () => {});
    expect(screen.getByText('No saved calculations')).toBeOnTheScreen();
  });

  test('lists a saved result under its day, with its edition', async () => {
    await openCalculator();
    await computeField();
    await pressControl('Save to History');
    await navigateWithButton('History');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByText('1 Jan 2017 · WMM2015 · 0 km')).toBeOnTheScreen();
  });

  test('a double tap on Save stores one calculation', async () => {
    const { services } = await openCalculator();
    await computeField();
    fireEvent.press(screen.getByRole('button', { name: 'Save to History' }));
    expect(await saveAndGetCalculations(services)).toHaveLength(1);
  });

  test('computing a saved input again leaves it saved', async () => {
    await openCalculator();
    await computeField();
    await pressControl('Save to History');
    await pressControl('Compute');
    expect(screen.getByRole('button', { name: 'Saved to History' })).toBeDisabled();
  });

  test('a failed save is reported and can be repeated', async () => {
    const { platform } = await openCalculator();
    platform.keyValueStore.isFull = true;
    await computeField();
    await pressControl('Save to History');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to History' })).toBeEnabled();
  });

  test('reopens a calculation with its inputs and result', async () => {
    await openHistory();
    await navigateWithButton(/WMM2015/);
    expectFieldText('Longitude', '63.57');
    expect(screen.getByText(HALIFAX_DECLINATION)).toBeOnTheScreen();
  });

  test('reopens the same calculation again after an edit', async () => {
    await openHistory();
    await navigateWithButton(/WMM2015/);
    enterText('Latitude', '1');
    await navigateWithButton('History');
    await navigateWithButton(/WMM2015/);
    expectFieldText('Latitude', '44.65');
  });

  test('returning to the tab does not reopen a calculation over an edit', async () => {
    await openHistory();
    await navigateWithButton(/WMM2015/);
    enterText('Latitude', '1');
    await openTab('Data');
    await openTab('Calculator');
    expectFieldText('Latitude', '1');
  });

  test('deletes a calculation after confirmation', async () => {
    await openHistory();
    await pressControl(/^Delete calculation at 44.6500°N/);
    await pressControl('Delete');
    expect(screen.getByText('No saved calculations')).toBeOnTheScreen();
  });

  test('reports an unreadable record and lists the others', async () => {
    await openHistory(async (services) => {
      await saveHalifax(services);
      await services.platform.keyValueStore.setItem('calculation:damaged', '{');
    });
    expect(screen.getByText('1 calculation cannot be read')).toBeOnTheScreen();
    expect(screen.getByText(HALIFAX_DECLINATION)).toBeOnTheScreen();
  });

  test('loads on Retry after the store failed', async () => {
    const { platform } = await openCalculator({ seed: saveHalifax });
    jest.spyOn(platform.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await navigateWithButton('History');
    await pressControl('Retry');
    expect(screen.getByText(HALIFAX_DECLINATION)).toBeOnTheScreen();
  });
});
