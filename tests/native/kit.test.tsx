import { afterEach, expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, Text } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ScreenLayer } from '@/components/shell/ScreenLayer';
import { AppText } from '@/components/ui/AppText';
import { CalendarButton } from '@/components/ui/CalendarButton';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import '@/i18n';
import { space } from '@/theme';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/useIsCompact', () => ({ useIsCompact: () => true }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.useFakeTimers();

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible');
afterEach(() => void isKeyboardVisible.mockReturnValue(false));

function renderOnPhone(element) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Portal.Host>{element}</Portal.Host>
    </SafeAreaInsetsContext>,
  );
}

function renderSheet() {
  renderOnPhone(<Sheet title="Filtros" onClose={jest.fn()} />);
  return screen.getByLabelText('Filtros');
}

/** Android's calendar is a dialog that a call opens, and that of iOS is a view. */
function getCalendarProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('a sheet clears the home indicator', () => {
  expect(renderSheet()).toHaveStyle({ paddingBottom: INSETS.bottom + space.sm });
});

test('a sheet leaves no gap above the keyboard', () => {
  isKeyboardVisible.mockReturnValue(true);
  expect(renderSheet()).toHaveStyle({ paddingBottom: space.sm });
});

test('a sheet hides the keyboard of the field behind it', () => {
  isKeyboardVisible.mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderSheet();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a screen reader cannot reach the screen behind a sheet', () => {
  renderOnPhone(
    <ScreenLayer>
      <Text>Ventas</Text>
      <Sheet title="Filtros" onClose={jest.fn()} />
    </ScreenLayer>,
  );
  expect(screen.queryByText('Ventas')).toBeNull();
  expect(screen.getByText('Filtros')).toBeOnTheScreen();
});

test('a screen reader reaches only the front one of two sheets', () => {
  renderOnPhone(
    <Sheet title="Cobrar" onClose={jest.fn()}>
      <Sheet title="Autorización" onClose={jest.fn()} />
    </Sheet>,
  );
  expect(screen.queryByText('Cobrar')).toBeNull();
  expect(screen.getByText('Autorización')).toBeOnTheScreen();
});

test("the calendar reports the device's day, also late at night", () => {
  const onChange = jest.fn();
  renderOnPhone(<CalendarButton value={null} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Calendario'));
  getCalendarProps().onValueChange({}, new Date(2027, 2, 5, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-05');
});

test('a number stays on the line of its unit', () => {
  render(<AppText>Yogur 1 l por 2 lunes</AppText>);
  expect(screen.root.props.children).toBe('Yogur 1\u00A0l por 2 lunes');
});

test('an amount in a sentence stays on the line of its minus sign', () => {
  render(<AppText>Incluye −$ 800,00</AppText>);
  expect(screen.root.props.children).toBe('Incluye −\u2060$ 800,00');
});

const OUTER_READ_TIME = Date.parse('2027-01-10T15:00:00Z');

test.each([
  ['as old as', OUTER_READ_TIME, 1],
  ['a day older than', OUTER_READ_TIME - 24 * 3_600_000, 2],
])('a stale read %s the enclosing one sets the number of markers', (_age, innerTime, count) => {
  const buildQuery = (staleSince) => ({ data: {}, error: null, staleSince });
  renderOnPhone(
    <QueryView query={buildQuery(OUTER_READ_TIME)}>
      {() => <QueryView query={buildQuery(innerTime)}>{() => null}</QueryView>}
    </QueryView>,
  );
  expect(screen.getAllByText(/Pueden estar desactualizados/)).toHaveLength(count);
});
