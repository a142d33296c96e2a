import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { THEMES } from '../../src/constants/themes';
import { createDatePicker } from '../../src/platform/datePicker';
import type { DatePickerProps } from '../../src/types/platform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

const { presentation, Component: Picker } = createDatePicker();
const nativePicker = (
  Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open
) as jest.Mock;

function renderPicker(theme = THEMES.light) {
  const props: DatePickerProps = {
    date: '2017-01-01',
    minimumDate: '2014-01-01',
    maximumDate: '2019-12-31',
    theme,
    onSelect: jest.fn(),
    onCancel: jest.fn(),
  };
  const view = render(<Picker {...props} />);
  return { props, view, nativeProps: nativePicker.mock.lastCall[0] };
}

it('is inline on iOS and a dialog on Android', () => {
  expect(presentation).toBe(Platform.OS === 'ios' ? 'inline' : 'dialog');
});

it('shows the calendar dates as local dates', () => {
  expect(renderPicker().nativeProps).toMatchObject({
    value: new Date(2017, 0, 1),
    minimumDate: new Date(2014, 0, 1),
    maximumDate: new Date(2019, 11, 31),
  });
});

it.each([0, 23])('returns the local calendar date of a selection at hour %i', (hour) => {
  const { props, nativeProps } = renderPicker();
  nativeProps.onValueChange({}, new Date(2018, 5, 30, hour));
  expect(props.onSelect).toHaveBeenCalledWith('2018-06-30');
});

if (Platform.OS === 'android') {
  it('does not reopen the dialog when its caller re-renders', () => {
    const { props, view } = renderPicker();
    view.rerender(<Picker {...props} onSelect={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports a dismissed dialog', () => {
    const { props, nativeProps } = renderPicker();
    nativeProps.onDismiss();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when unmounted', () => {
    renderPicker().view.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  it("follows the app's theme, not the system's", () => {
    expect(renderPicker(THEMES.dark).nativeProps).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      accentColor: THEMES.dark.colors.primary,
    });
  });

  it('uses the red spinner in the Night theme', () => {
    expect(renderPicker(THEMES.night).nativeProps).toMatchObject({
      display: 'spinner',
      textColor: THEMES.night.colors.text,
    });
  });
}
