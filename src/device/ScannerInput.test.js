import { render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import ScannerInput from './ScannerInput';

const LABEL = '00395212340000000229';

const field = () =>
  screen.getByTestId('scanner-input', { includeHiddenElements: true });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Keys that arrived `gap` ms apart, each handled `delay` ms after the last. */
function sendKeys(held, { gap, delay }) {
  for (let length = 1; length <= LABEL.length; length++) {
    jest.advanceTimersByTime(delay);
    field().props.onChange({
      timeStamp: length * gap,
      nativeEvent: { text: held + LABEL.slice(0, length) },
    });
  }
  field().props.onSubmitEditing({ nativeEvent: { text: held + LABEL } });
}

test('judges speed by when keys arrived, not when JavaScript got to them', () => {
  const onRead = jest.fn();
  render(<ScannerInput onRead={onRead} />);
  sendKeys('', { gap: 4, delay: 150 });
  sendKeys(LABEL, { gap: 150, delay: 0 });
  field().props.onSubmitEditing({ nativeEvent: { text: LABEL + LABEL } });
  expect(onRead.mock.calls).toEqual([
    [{ text: LABEL, source: 'scanner' }],
    [{ text: LABEL, source: 'typed' }],
  ]);
});

test('is hidden, opens no keyboard and keeps the focus after Enter', () => {
  render(<ScannerInput onRead={jest.fn()} />);
  expect(screen.queryByTestId('scanner-input')).toBeNull();
  expect(field().props).toMatchObject({
    showSoftInputOnFocus: false,
    submitBehavior: 'submit',
  });
  expect(field().props.value).toBeUndefined();
});

test('takes the focus back, except from a field that is in use', () => {
  render(<ScannerInput onRead={jest.fn()} />);
  const { focus } = screen.UNSAFE_getByType(TextInput).instance;
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  focus.mockClear();

  focused.mockReturnValue({});
  jest.advanceTimersByTime(1000);
  expect(focus).not.toHaveBeenCalled();

  focused.mockReturnValue(null);
  jest.advanceTimersByTime(1000);
  expect(focus).toHaveBeenCalled();
});
