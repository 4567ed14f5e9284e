/** Opens the platform's calendar: a dialog on Android, and an inline one in a sheet on iOS. */
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { formatISO, parseISO } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { getBusinessDate, type IsoDate } from '@persiana/domain/time';
import { palette } from '@/theme';
import { IconAction } from './IconAction';
import { Stack } from './layout';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';

export interface CalendarButtonProps {
  value: IsoDate | null;
  onChange(date: IsoDate | null): void;
}

export function CalendarButton({ value, onChange }: CalendarButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedDate = value ?? getBusinessDate();
  const pickerProps = {
    value: parseISO(selectedDate),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange(formatISO(date, { representation: 'date' })),
  };

  function openCalendar(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  // iOS reports no change for the day that the calendar opened on.
  function acceptDate(): void {
    onChange(selectedDate);
    setIsSheetOpen(false);
  }

  return (
    <>
      <IconAction
        variant="plain"
        icon="calendar-outline"
        label={t('calendar')}
        onPress={openCalendar}
      />
      {isSheetOpen && (
        <Sheet
          title={t('calendar')}
          onClose={() => setIsSheetOpen(false)}
          footer={<PillButton label={t('done')} onPress={acceptDate} />}
        >
          <Stack align="center">
            <DateTimePicker
              {...pickerProps}
              display="inline"
              locale="es-AR"
              accentColor={palette.brand}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
