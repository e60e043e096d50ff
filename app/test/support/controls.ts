import { screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

export const findButton = (name: Name) => screen.findByRole('button', { name });

/** Waits for the button to be there and enabled. */
export const press = async (name: Name) =>
  userEvent.press(await screen.findByRole('button', { name, disabled: false }));

/** Replaces what a field holds. */
export const fill = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);
