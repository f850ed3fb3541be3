import { screen, waitFor } from '@testing-library/react-native';
import { seedSampleHousehold } from '@/dev/samples/sampleHousehold';
import { BASE_SCENARIOS } from '@/dev/scenarios/base';
import { learnSenderRules } from '@/dev/scenarios/lock';
import { createTestServices, listStoredFiles } from '@/test/createTestArchive';
import { pressControl, renderApp } from '@/test/renderApp';

async function openSettings(...scenarios) {
  const services = createTestServices();
  await seedSampleHousehold(services, 2);
  for (const applyScenario of scenarios) await applyScenario(services);
  await renderApp(services);
  await pressControl('Settings');
  await screen.findByText('Appearance');
  return services;
}

test('shows the storage usage and the version', async () => {
  await openSettings();

  expect(await screen.findByText(/^\d+ KB$/)).toBeOnTheScreen();
  expect(screen.getByText('Duefolio 1.0.0')).toBeOnTheScreen();
});

test('explains that the lock needs a screen lock', async () => {
  await openSettings(({ authenticator }) => (authenticator.result = 'noScreenLock'));

  await pressControl(/^App lock/, 'switch');

  expect(await screen.findByText(/Set a passcode or screen lock/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
});

test('says so if there is no purchase to restore', async () => {
  await openSettings();

  await pressControl(/^Restore purchase/);

  expect(await screen.findByText(/No purchase was found/)).toBeOnTheScreen();
});

test('removes only the selected sender rule', async () => {
  await openSettings(learnSenderRules);
  await pressControl(/^Sender rules/);

  await pressControl('Remove the rule for Brightwell Energy');
  await pressControl('Remove rule');

  await waitFor(() => expect(screen.queryByText('Brightwell Energy')).toBeNull());
  expect(await screen.findByText('Northgate Mutual')).toBeOnTheScreen();
});

test('deletes nothing if the confirmation is cancelled', async () => {
  const services = await openSettings();
  const storedFiles = listStoredFiles(services);

  await pressControl('Delete all data');
  await screen.findByText(/This deletes 2 documents/);
  await pressControl('Cancel');

  expect(listStoredFiles(services)).toEqual(storedFiles);
});

test('returns to an empty app after deleting all data', async () => {
  const services = await openSettings();

  await pressControl('Delete all data');
  await pressControl('Delete everything');

  expect(await screen.findByText('0/20')).toBeOnTheScreen();
  expect(listStoredFiles(services)).toEqual([]);
});

test('restores the purchase after deleting all data', async () => {
  await openSettings(BASE_SCENARIOS.licensed);
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  await screen.findByText(/No documents yet/);

  await pressControl('Settings');

  expect(await screen.findByText('0 documents, and no limit')).toBeOnTheScreen();
});
