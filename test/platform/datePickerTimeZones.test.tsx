import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { THEMES } from '../../src/constants/themes';
import { createDatePicker } from '../../src/platform/datePicker';
import { EXTREME_TIME_ZONES, runTestsInTimeZone } from '../support/timeZones';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

describe.each(EXTREME_TIME_ZONES)('at UTC offset $utcOffsetHours', (zone) => {
  runTestsInTimeZone(zone);

  function renderPicker(date: string) {
    const { Component: Picker } = createDatePicker();
    const onSelect = jest.fn();
    const range = { minimumDate: '2014-01-01', maximumDate: '2019-12-31' };
    render(
      <Picker
        {...range}
        date={date}
        theme={THEMES.light}
        onSelect={onSelect}
        onCancel={() => {}}
      />,
    );
    const nativePicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
    return { onSelect, nativeProps: (nativePicker as jest.Mock).mock.lastCall[0] };
  }

  test('the native picker opens on the given day', () => {
    expect(renderPicker('2017-01-01').nativeProps.value.toDateString()).toBe('Sun Jan 01 2017');
  });

  test.each([0, 23])('a day picked at hour %i is reported as that day', (hour) => {
    const { onSelect, nativeProps } = renderPicker('2018-06-30');
    nativeProps.onValueChange({}, new Date(2017, 0, 1, hour));
    expect(onSelect).toHaveBeenCalledWith('2017-01-01');
  });
});
