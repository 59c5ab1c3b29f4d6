/** Drives the whole app as a user would: by what is on the screen and what it is called. */
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '@/app/App';

function DatePicker({ onPick, onClose }) {
  return (
    <TextInput
      testID="date-picker"
      onChangeText={(value) => {
        onPick(value);
        onClose();
      }}
    />
  );
}

/** Runs something that happens outside the app, such as going offline, and lets the app respond. */
export async function meanwhile(event: () => unknown = () => undefined) {
  await act(async () => {
    await event();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export async function openApp(services) {
  render(<App services={services} controls={{ DatePicker }} />);
  await screen.findAllByRole('heading');
  await meanwhile();
}

/** Closes the app and its database, and starts again from what was stored. */
export async function reopenApp(services) {
  screen.unmount();
  await services.dbFile.close();
  await openApp(services);
}

/** Taps a control once it is enabled. Of several with that name, the last is the one on top. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1));
  await meanwhile(() => fireEvent.press(control));
}

export const openTab = (name: string) => press(name, 'tab');

export async function type(label: string | RegExp, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await meanwhile(() => fireEvent.changeText(fields.at(-1), text));
}

/** Picks `YYYY-MM-DD` in a date field or `HH:mm` in a time field. */
export async function pick(label: string, value: string) {
  await press(new RegExp(`^${label}, `));
  await meanwhile(() => fireEvent.changeText(screen.getByTestId('date-picker'), value));
}
