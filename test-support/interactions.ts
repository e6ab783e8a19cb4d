import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last matching button, which is the one in an open sheet if there is one. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });

  await act(async () => fireEvent.press(buttons[buttons.length - 1]));
}

export async function fillField(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);

  await act(async () => fireEvent.changeText(input, text));
}

export async function selectRadio(name: string): Promise<void> {
  const radio = await screen.findByRole('radio', { name });

  await act(async () => fireEvent.press(radio));
}
