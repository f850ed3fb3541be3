import { act, screen } from '@testing-library/react-native';
import { withArchive } from '@/dev/samples/withArchive';
import { createTestServices } from '../createTestArchive';
import { pressControl, renderApp, typeText } from '../renderApp';
import { insertDocuments } from '@/dev/samples/insertDocuments';

const SEARCH_FIELD = 'Search your documents';

async function openSearch(services = createTestServices()) {
  await withArchive(services, (archive) =>
    insertDocuments(archive, [
      { title: 'March gas', type: 'invoice', docDate: '2026-03-12', amountMinor: 8450 },
      { title: 'March water', type: 'invoice', docDate: '2026-03-20', amountMinor: 3100 },
      { title: 'March shoes', type: 'receipt', docDate: '2026-03-05', amountMinor: 9000 },
      { title: 'April gas', type: 'invoice', docDate: '2026-04-12', amountMinor: 7700 },
    ]),
  );
  await renderApp(services);
  await pressControl(/Search/, 'tab');
  await screen.findByText('Try asking');
  return services;
}

async function startListening() {
  const services = await openSearch();
  await pressControl('Search by voice');
  await screen.findByText(/^Listening/);
  return services;
}

function listResultTitles(): unknown[] {
  return screen.queryAllByText(/^(March|April) [a-z]+$/).map((title) => title.props.children);
}

test('acceptance 6: a query shows its filters as chips and lists only matching documents', async () => {
  await openSearch();

  await typeText(SEARCH_FIELD, 'invoices from March over 50');

  await screen.findByText('1 document · £84.50');
  const chips = screen.getAllByRole('button', { name: /^Remove filter/ });
  expect(chips).toHaveLength(3);
  for (const [index, label] of ['Invoices', 'March 2026', 'Over £50'].entries()) {
    expect(chips[index]).toHaveTextContent(label);
  }
  expect(listResultTitles()).toEqual(['March gas']);
});

test('acceptance 7: with the microphone denied there is a hint and no microphone button', async () => {
  const services = createTestServices();
  services.speechRecognizer.permission = 'denied';

  await openSearch(services);

  expect(await screen.findByText(/allow Duefolio to use the microphone/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull();
});

test('removing a chip widens the search', async () => {
  await openSearch();
  await typeText(SEARCH_FIELD, 'invoices from March over 50');

  await pressControl('Remove filter: March 2026');

  await screen.findByText('2 documents · £161.50');
  expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('invoices over 50');
});

test('a query without results says to remove a filter', async () => {
  await openSearch();

  await typeText(SEARCH_FIELD, 'warranties');

  expect(await screen.findByText('Nothing matches — remove a filter.')).toBeVisible();
});

test('an example query runs when pressed', async () => {
  await openSearch();

  await pressControl('Receipts from last year');

  expect(await screen.findByText('1 document · £90.00')).toBeVisible();
});

test('a transcript is searched while the user speaks', async () => {
  const { speechRecognizer } = await startListening();

  await act(async () => speechRecognizer.emitTranscript('Bills under fifty pounds.'));

  await screen.findByText('1 document · £31.00');
  expect(screen.getByText('“Bills under fifty pounds.”')).toBeVisible();
});

test('refusing the permission prompt replaces the microphone with the hint', async () => {
  const { speechRecognizer } = await openSearch();
  speechRecognizer.permissionResponse = 'denied';

  await pressControl('Search by voice');

  expect(await screen.findByText(/allow Duefolio to use the microphone/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull();
});

test('without on-device recognition there is a hint and no microphone button', async () => {
  const services = createTestServices();
  services.speechRecognizer.support = 'unsupported';

  await openSearch(services);

  expect(await screen.findByText(/^Voice search is off/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull();
});

test('downloading the speech model brings the microphone back', async () => {
  const services = createTestServices();
  services.speechRecognizer.support = 'downloadRequired';
  await openSearch(services);

  await pressControl(/Download/);

  expect(await screen.findByRole('button', { name: 'Search by voice' })).toBeVisible();
});

test('listening stops when the app goes to the background', async () => {
  const { appLifecycle, speechRecognizer } = await startListening();

  await act(async () => appLifecycle.setState('background'));

  expect(speechRecognizer.isListening).toBe(false);
});

test('listening stops when the user leaves the screen', async () => {
  const { speechRecognizer } = await startListening();

  await pressControl(/Home/, 'tab');

  expect(speechRecognizer.isListening).toBe(false);
});

test('a recognition failure is reported', async () => {
  const { speechRecognizer } = await startListening();

  await act(async () => speechRecognizer.failDictation());

  expect(await screen.findByText('Couldn’t listen. Please try again.')).toBeOnTheScreen();
});
