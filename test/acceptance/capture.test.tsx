import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestArchive';
import { pressControl, renderApp } from '../renderApp';

async function openSourcesOffline() {
  const services = createTestServices();
  services.network.setOnline(false);
  await renderApp(services);
  await pressControl('Add a document');
  return services;
}

test('acceptance 12: offline, web import is disabled with an offline note', async () => {
  await openSourcesOffline();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Web address' })).toBeDisabled();
});

test('enables web import when the connection returns', async () => {
  const services = await openSourcesOffline();

  await act(async () => services.network.setOnline(true));

  expect(screen.getByRole('button', { name: 'Web address' })).toBeEnabled();
});
