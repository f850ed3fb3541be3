import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { seedLargeArchive } from '@/dev/benchmarks/largeArchive';
import { addBinder, addLetter } from '@/dev/samples/libraryFixtures';
import { openLibrary } from '@/test/openLibrary';
import { pressControl, typeText } from '@/test/renderApp';

async function openUtilities() {
  await openLibrary(async (archive) => {
    const binder = await addBinder(archive, 'Utilities');
    await addBinder(archive, 'Energy', { parentId: binder.id });
    await addBinder(archive, 'Internet', { parentId: binder.id });
    await addLetter(archive, binder, { title: 'Gas bill', docDate: '2025-03-01' });
    await addLetter(archive, binder, { title: 'Boiler cover', type: 'policy' });
    await addLetter(archive, await addBinder(archive, 'Car'), { title: 'Tyres' });
  });
  await pressControl('Utilities, 2 documents');
  await screen.findByText('Gas bill');
}

async function openEditor() {
  await openUtilities();
  await pressControl('Binder options');
  await pressControl('Edit or delete');
}

function listRowTitles(): string[] {
  return screen
    .queryAllByText(/^(Energy|Internet|Gas bill|Boiler cover|Tyres)$/)
    .map(({ props }) => props.children);
}

function waitForRows(expectedTitles: string[]) {
  return waitFor(() => expect(listRowTitles()).toEqual(expectedTitles));
}

test('shows child binders, then documents by date descending', async () => {
  await openUtilities();

  expect(listRowTitles()).toEqual(['Energy', 'Internet', 'Boiler cover', 'Gas bill']);
});

test('"See all" on Home lists the documents of every binder', async () => {
  await openUtilities();
  await pressControl('Back');
  await pressControl('Home', 'tab');

  await pressControl('See all documents');

  await screen.findByRole('heading', { name: 'All documents' });
  await waitForRows(['Tyres', 'Boiler cover', 'Gas bill']);
});

test('decrypts only the thumbnails of rows near the viewport', async () => {
  const { fileSystem } = await openLibrary((archive) => seedLargeArchive(archive, { documentCount: 100 }));
  const openReader = jest.spyOn(fileSystem, 'openReader');

  await pressControl('All documents');
  await screen.findByText('Sender 8 letter 8');

  await waitFor(() => expect(openReader).toHaveBeenCalled());
  expect(openReader.mock.calls.length).toBeLessThan(25);
});

test('filters by year', async () => {
  await openUtilities();

  await pressControl('Year: All years');
  await pressControl('2025', 'radio');

  await waitForRows(['Energy', 'Internet', 'Gas bill']);
});

test('offers to clear filters that match nothing', async () => {
  await openUtilities();
  await pressControl('Year: All years');
  await pressControl('2025', 'radio');
  await pressControl('Type: All types');
  await pressControl('Policy', 'radio');

  await pressControl('Clear filters');

  await waitForRows(['Energy', 'Internet', 'Boiler cover', 'Gas bill']);
});

test('moves a selection that starts with a long press', async () => {
  await openUtilities();

  fireEvent(screen.getByText('Gas bill'), 'longPress');
  await pressControl('Move');
  await pressControl('Car', 'radio');

  expect(await screen.findByText('Moved 1 document to Car')).toBeOnTheScreen();
  await waitForRows(['Energy', 'Internet', 'Boiler cover']);
});

test('deletes a selection after a confirmation', async () => {
  await openUtilities();

  await pressControl('Select');
  await pressControl('Select all');
  await pressControl('Delete');
  await pressControl('Delete 2 documents');

  await waitForRows(['Energy', 'Internet']);
});

test('reorders child binders', async () => {
  await openUtilities();

  await pressControl('Binder options');
  await pressControl('Reorder folders');
  await pressControl('Move Internet up');
  await pressControl('Done');

  await waitForRows(['Internet', 'Energy', 'Boiler cover', 'Gas bill']);
});

describe('binder editor', () => {
  test('creates a child binder', async () => {
    await openUtilities();

    await pressControl('Binder options');
    await pressControl('New folder');
    await typeText('Name', 'Water');
    await pressControl('Create folder');

    expect(await screen.findByRole('button', { name: /^Water/ })).toBeOnTheScreen();
  });

  test('renames the binder', async () => {
    await openEditor();

    await typeText('Name', 'Bills');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Bills' })).toBeOnTheScreen();
  });

  test('shows the error of an invalid field', async () => {
    await openEditor();

    await typeText('Days of notice', '91');
    await pressControl('Save');

    expect(screen.getByText('Choose between 0 and 90 days.')).toBeOnTheScreen();
  });

  test('offers neither the binder nor its descendants as the parent', async () => {
    await openEditor();

    await pressControl(/^Where it goes/);

    expect(screen.getByRole('radio', { name: 'Car' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Utilities|Energy/ })).toBeNull();
  });

  test('moves the contents before it deletes, and returns to the shelf', async () => {
    await openEditor();
    await typeText('Name', 'Unsaved');

    await pressControl('Delete binder');
    await pressControl('Move contents first');
    await pressControl('Car', 'radio');

    expect(await screen.findByLabelText('Car, 3 documents')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Utilities/)).toBeNull();
  });
});
