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

describe('the focus', () => {
  function watch({ recorded }) {
    render(<ScannerInput onRead={jest.fn()} />);
    const input = screen.UNSAFE_getByType(TextInput).instance;
    let holder = recorded === 'own' ? input : recorded;
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockImplementation(() => holder);
    input.isFocused.mockImplementation(() => holder === input);
    input.blur.mockImplementation(() => (holder = null));
    input.focus.mockClear();
    return () => {
      jest.advanceTimersByTime(1000);
      screen.unmount();
      return input.focus.mock.calls.length > 0;
    };
  }

  test('is taken back, except from a field that is in use', () => {
    expect(watch({ recorded: {} })()).toBe(false);
    expect(watch({ recorded: null })()).toBe(true);
  });

  test('is asked for again until the platform has given it', () => {
    expect(watch({ recorded: 'own' })()).toBe(true);
    const asksAgain = watch({ recorded: 'own' });
    field().props.onFocus();
    expect(asksAgain()).toBe(false);
  });

  test('takes an unfinished scan with it', () => {
    const onRead = jest.fn();
    render(<ScannerInput onRead={onRead} />);
    field().props.onChange({ timeStamp: 0, nativeEvent: { text: LABEL } });
    field().props.onBlur();
    jest.advanceTimersByTime(5000);
    expect(onRead).not.toHaveBeenCalled();
  });
});
