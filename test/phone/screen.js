// What is on the phone's screen, by the names that a user sees. Needs Jest's fake clock.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { answerDialog, isDialogOpen } from './datePicker';

const SETTLING_STEPS_MS = [0, 0, 300, 300];

/** Lets time pass, then lets queries, typing pauses and transitions finish, in 0.6 s more. */
export const wait = async (ms = 0) => {
  for (const step of [ms, ...SETTLING_STEPS_MS])
    await act(() => jest.advanceTimersByTimeAsync(step));
};

/** Does something to the phone from outside the app, and waits for the app to follow. */
export const happen = async (event) => {
  await act(async () => event());
  await wait();
};

/** The topmost sheet or dialog, or else the screen. */
export const front = () => {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return modal ? within(modal) : screen;
};

export const button = (name) => front().getByRole('button', { name });
export const buttons = (name) => front().queryAllByRole('button', { name });
export const field = (label) => front().getByLabelText(label);

export const expectText = (...texts) => texts.forEach((text) => front().getAllByText(text));
export const expectNoText = (text) => expect(front().queryAllByText(text)).toHaveLength(0);

export const iconsIn = (element) =>
  element.findAll(({ type }) => type.name === 'Icon').map(({ props }) => props.name);

export const press = async (...names) => {
  for (const name of names) await happen(() => void fireEvent.press(button(name)));
};

/** Opens a tab, then presses these buttons in turn. */
export const openTab = async (tab, ...names) => {
  await happen(() => void fireEvent.press(screen.getAllByLabelText(tab).at(-1)));
  await press(...names);
};

export const fill = async (textByLabel) => {
  for (const [label, text] of Object.entries(textByLabel))
    await happen(() => void fireEvent.changeText(field(label), text));
};

/** Sets an empty date field with the platform's own picker. */
export const pickDate = async (label, date) => {
  await press(/^Choose a da/);
  if (Platform.OS === 'ios')
    await happen(() => void fireEvent(field(label), 'valueChange', {}, date));
  while (isDialogOpen()) await happen(() => answerDialog(date));
};
