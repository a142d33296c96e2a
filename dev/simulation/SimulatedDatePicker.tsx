import type { ReactElement } from 'react';

import { FONT_FAMILIES } from '../../src/constants/fonts';
import type { DatePickerProps } from '../../src/types/platform';

/** The browser's date input, in place of the system's picker. */
export function SimulatedDatePicker({
  date,
  minimumDate,
  maximumDate,
  theme,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="System date picker"
      defaultValue={date}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && target.validity.valid && onSelect(target.value)}
      style={{
        padding: 14,
        font: `16px ${FONT_FAMILIES.regular}`,
        color: theme.colors.text,
        colorScheme: theme.isDark ? 'dark' : 'light',
        background: theme.colors.background,
        border: `1px solid ${theme.colors.border}`,
        borderRadius: 12,
      }}
    />
  );
}
