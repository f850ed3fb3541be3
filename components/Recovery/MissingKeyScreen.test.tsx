import { screen } from '@testing-library/react-native';
import { BASE_SCENARIOS } from '@/dev/scenarios/base';
import { createTestServices } from '@/test/createTestArchive';
import { pressControl, renderApp } from '@/test/renderApp';

test('starting again after a missing key opens an empty archive', async () => {
  const services = createTestServices();
  await BASE_SCENARIOS['key-missing'](services);
  await renderApp(services);

  await pressControl(/^Start again/);
  await pressControl('Delete and start again');

  expect(await screen.findByText(/No documents yet/)).toBeOnTheScreen();
});
