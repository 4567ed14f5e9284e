import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { HardwareScannerInput } from '@/components/domain/scanner/HardwareScannerInput';
import { useModalStore } from '@/stores/useModalStore';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

/** Renders the input, lets its timer run once, and reports whether it asked for the focus. */
function renderInput({ focusedInput = null, openIds = [], onScanInSheet = undefined } = {}) {
  const onScan = jest.fn();
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  useModalStore.setState({ openIds });
  render(<HardwareScannerInput onScan={onScan} onScanInSheet={onScanInSheet} />);
  jest.runOnlyPendingTimers();
  return { onScan, hasRequestedFocus: focus.mock.calls.length > 0 };
}

test('it takes the focus when no input has it', () => {
  expect(renderInput().hasRequestedFocus).toBe(true);
});

test('it leaves the focus in an input that is being edited', () => {
  expect(renderInput({ focusedInput: {} }).hasRequestedFocus).toBe(false);
});

test('it does not take the focus behind a sheet', () => {
  expect(renderInput({ openIds: ['sheet'] }).hasRequestedFocus).toBe(false);
});

test('behind a sheet it reports to the handler for that case', () => {
  const onScanInSheet = jest.fn();
  renderInput({ openIds: ['sheet'], onScanInSheet });
  const nativeEvent = { text: '7790336060924' };
  fireEvent(screen.UNSAFE_getByType(TextInput), 'submitEditing', { nativeEvent });
  expect(onScanInSheet).toHaveBeenCalledWith('7790336060924');
});

test("a scanner's Enter reports the code", () => {
  const { onScan } = renderInput();
  const nativeEvent = { text: '7790336060924' };
  fireEvent(screen.UNSAFE_getByType(TextInput), 'submitEditing', { nativeEvent });
  expect(onScan).toHaveBeenCalledWith('7790336060924');
});
