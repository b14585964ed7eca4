import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { WINDOW } from './system.js';

export const sees = text => screen.findAllByText(text);

/** Presses a control once it is there and enabled. */
export async function press(name, role = 'button') {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export async function choose(label, option) {
  await press(label);
  await press(option, 'radio');
}

export const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export async function enterPin(digits, submit) {
  for (const digit of digits) {
    await press(digit);
  }
  await press(submit);
}

/** Jest lays nothing out, and the viewfinder waits for its width. */
async function findCamera() {
  let view = await screen.findByRole('switch', { name: 'Torch' });
  while (!view.props.onLayout) {
    view = view.parent;
  }
  fireEvent(view, 'layout', { nativeEvent: { layout: WINDOW } });
  return screen.findByTestId('camera');
}

export async function show(codeStringValue, codeFormat = 'data-matrix') {
  const { onReadCode } = (await findCamera()).props;
  await act(async () =>
    onReadCode({ nativeEvent: { codes: [{ codeStringValue, codeFormat }] } }),
  );
}

export async function scanWithHardware(text) {
  const field = await screen.findByTestId('scanner-input', {
    includeHiddenElements: true,
  });
  await act(async () => {
    field.props.onChange({ nativeEvent: { text } });
    field.props.onSubmitEditing();
  });
}
