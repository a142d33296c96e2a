import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EDITIONS } from '../../geomagnetism/editions';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { ModelEdition } from '../../types/geomagnetism';
import { parseCalendarDate, toCalendarDate } from '../../utils/parseCalendarDate';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { FieldButton } from './FieldButton';

interface DatePickerButtonProps {
  dateText: string;
  edition: ModelEdition;
  onSelect: (date: string) => void;
}

function clampDate(date: string, firstDate: string, lastDate: string): string {
  if (date < firstDate) return firstDate;
  return date > lastDate ? lastDate : date;
}

/** Opens the system's picker on the typed date or today, limited to the edition's years. */
export function DatePickerButton({
  dateText,
  edition,
  onSelect,
}: DatePickerButtonProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { theme } = useTheme();
  const { datePicker, clock } = useServices().platform;
  /** Null while the picker is closed. */
  const [pickerDate, setPickerDate] = useState<string | null>(null);
  const { firstDate, lastDate } = EDITIONS[edition];

  function openPicker(): void {
    const typedDate = parseCalendarDate(dateText);
    const date = typedDate.isValid ? typedDate.date : toCalendarDate(clock.getTimeMs());
    Keyboard.dismiss();
    setPickerDate(clampDate(date, firstDate, lastDate));
  }

  function closePicker(): void {
    setPickerDate(null);
  }

  function confirmDate(date: string): void {
    closePicker();
    onSelect(date);
  }

  function renderPicker(date: string): ReactElement {
    const props = { date, minimumDate: firstDate, maximumDate: lastDate, theme };
    if (datePicker.presentation === 'dialog') {
      return <datePicker.Component {...props} onSelect={confirmDate} onCancel={closePicker} />;
    }
    // An inline picker reports every turn of its month and year wheels, so it needs a Done button.
    return (
      <BottomSheet
        title={t('datePicker.title')}
        footer={<Button label={t('datePicker.confirm')} onPress={() => confirmDate(date)} />}
        onClose={closePicker}
      >
        <datePicker.Component {...props} onSelect={setPickerDate} onCancel={closePicker} />
      </BottomSheet>
    );
  }

  return (
    <>
      <FieldButton label={t('datePicker.open')} onPress={openPicker}>
        <Icon name="calendar-outline" />
      </FieldButton>
      {pickerDate !== null && renderPicker(pickerDate)}
    </>
  );
}
