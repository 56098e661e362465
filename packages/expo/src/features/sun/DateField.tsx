import { COLORS } from '@basswood/config/tokens';
import { formatDayAndMonth } from '@basswood/core/sun';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { MAX_YEAR, MIN_YEAR, type DateFieldProps } from './date-field-props';
import { FieldButton } from './FieldButton';

/** The iOS calendar keeps its own width, which on a phone needs the dialog's padding on both sides. */
const CALENDAR_STYLE = { alignSelf: 'center' } as const;

export function DateField({ date, onChange }: DateFieldProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  const [year, month, dayOfMonth] = date.split('-').map(Number);

  // The picker works in the device's zone, so only the calendar fields of its dates have meaning.
  const pickerProps = {
    value: new Date(year, month - 1, dayOfMonth, 12),
    minimumDate: new Date(MIN_YEAR, 0, 1),
    maximumDate: new Date(MAX_YEAR, 11, 31),
    onValueChange(_event: unknown, picked: Date): void {
      const utcMidnight = new Date(Date.UTC(picked.getFullYear(), picked.getMonth(), picked.getDate()));
      onChange(utcMidnight.toISOString().slice(0, 10));
    },
  };

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsDialogOpen(true);
  }

  return (
    <>
      <FieldButton
        label="Date"
        text={`${formatDayAndMonth(date)} ${year}`}
        icon="calendar-blank-outline"
        onPress={openPicker}
      />
      {isDialogOpen && (
        <Dialog title="Date" onClose={closeDialog}>
          <DateTimePicker
            {...pickerProps}
            display="inline"
            themeVariant="light"
            accentColor={COLORS.ink}
            style={CALENDAR_STYLE}
          />
          <Button label="Done" variant="primary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
