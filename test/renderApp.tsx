import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { createPickedFile } from '@/dev/samples/addDocument';
import { createTestServices } from './createTestArchive';

/** React Navigation's tab view sets its state 32 ms after each transition, which must happen inside `act`. */
const TAB_TRANSITION_DURATION_MS = 50;

function waitForTabTransition() {
  return act(() => setTimeout(TAB_TRANSITION_DURATION_MS));
}

/** Launches the whole app on the platform of the Jest preset, and waits for its first screen. */
export async function renderApp(services = createTestServices()) {
  services.deviceInfo.platform = Platform.OS;
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  await waitForTabTransition();
  return services;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
  if (role === 'tab') await waitForTabTransition();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Makes the pickers return one file for each of `fileContents`, named file-0.pdf and so on. */
export async function prepareFilePicker(services, fileContents) {
  services.filePicker.nextFiles = await Promise.all(
    fileContents.map((bytes, index) => createPickedFile(services, bytes, `file-${index}.pdf`)),
  );
}

export async function importFile(services, bytes) {
  await prepareFilePicker(services, [bytes]);
  await pressControl('Add a document');
  await pressControl(/^Files/);
}
