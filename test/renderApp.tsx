import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { createPickedFile } from '@/dev/samples/addDocument';
import { createTestServices } from './createTestArchive';

/** Launches the whole app on the platform of the Jest preset, and waits for its first screen. */
export async function renderApp(services = createTestServices()) {
  services.deviceInfo.platform = Platform.OS;
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return services;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function importFile(services, bytes) {
  services.filePicker.nextFiles = [await createPickedFile(services, bytes)];
  await pressControl('Add a document');
  await pressControl(/^Files/);
}
