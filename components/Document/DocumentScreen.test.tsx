import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { Archive } from '@/core/archive/Archive';
import { addBinder, addLetter } from '@/dev/samples/libraryFixtures';
import { openLibrary } from '@/test/openLibrary';
import { pressControl, typeText } from '@/test/renderApp';

async function openDocument(editArchive?: (archive: Archive) => Promise<unknown>) {
  const services = await openLibrary(async (archive) => {
    await addLetter(
      archive,
      await addBinder(archive, 'Utilities'),
      { dueDate: '2027-03-01' },
      { pageCount: 2 },
    );
    await editArchive?.(archive);
  });
  await pressControl('Utilities, 1 document');
  await pressControl(/^Electricity/);
  await screen.findByRole('button', { name: 'Document options' });
  return services;
}

describe('editing', () => {
  test.each([
    ['84,50', '£84.50'],
    ['1.234,56', '£1,234.56'],
    ['£1,200', '£1,200.00'],
  ])('saves the typed amount %s as %s', async (text, expectedText) => {
    await openDocument();

    await pressControl('Edit');
    await typeText('Amount in GBP', text);
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: expectedText })).toBeOnTheScreen();
  });

  test('asks about an ambiguous amount and keeps the text', async () => {
    await openDocument();

    await pressControl('Edit');
    await typeText('Amount in GBP', '1.234');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
    expect(screen.getByLabelText('Amount in GBP')).toHaveDisplayValue('1.234');
  });

  test('asks before it discards an edit', async () => {
    await openDocument();
    await pressControl('Edit');
    await typeText('Title', 'Power');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a field tile saves its edit at once', async () => {
    await openDocument();

    await pressControl(/^Type/);
    await pressControl('Receipt', 'radio');

    expect(await screen.findByRole('button', { name: 'Receipt' })).toBeOnTheScreen();
  });

  test('restores a removed tag with Undo', async () => {
    await openDocument();
    await pressControl('Add a tag');
    await typeText('Tag', 'Tax 2026');
    await pressControl('Add tag');
    await pressControl('Remove tag Tax 2026');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Remove tag Tax 2026' })).toBeOnTheScreen();
  });

  test('saves a note', async () => {
    await openDocument();

    await pressControl('Add a note');
    await typeText('Anything to remember', 'Paid by card');
    await pressControl('Save');

    expect(await screen.findByText('Paid by card')).toBeOnTheScreen();
  });
});

test('moves the document to a binder that is created in the sheet', async () => {
  await openDocument();

  await pressControl('Move');
  await pressControl('New binder');
  await typeText('Name', 'Old flat');
  await pressControl('Create');

  expect(await screen.findByText('Old flat')).toBeOnTheScreen();
});

test('shares one PDF with a readable name', async () => {
  const { shareSheet } = await openDocument();

  await pressControl('Share');

  await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ name: 'Electricity.pdf' }]));
});

test('deleting after a confirmation cancels the notifications and returns to the binder', async () => {
  const { notificationScheduler } = await openDocument();
  await waitFor(() => expect(notificationScheduler.requests.size).toBe(2));

  await pressControl('Document options');
  await pressControl('Delete');
  await pressControl('Delete document');

  expect(await screen.findByText('No documents here yet')).toBeOnTheScreen();
  await waitFor(() => expect(notificationScheduler.requests.size).toBe(0));
});

test('shows the recognised text as selectable', async () => {
  await openDocument();

  await pressControl(/^Recognised text/);

  if (Platform.OS === 'ios') expect(await screen.findByDisplayValue(/Meter 4471/)).toBeOnTheScreen();
  else expect(await screen.findByText(/Meter 4471/)).toHaveProp('selectable', true);
});

describe('page viewer', () => {
  test('opens at the pressed page and steps to another', async () => {
    await openDocument();
    await pressControl('Open page 2 of 2');
    await screen.findByLabelText('PDF page 2');

    await pressControl('Previous page');

    expect(await screen.findByLabelText('PDF page 1')).toBeOnTheScreen();
    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('deletes the decrypted file on leaving', async () => {
    const { fileSystem } = await openDocument();
    await pressControl('Open page 1 of 2');
    await screen.findByLabelText('PDF page 1');
    expect(fileSystem.listFiles(fileSystem.temporaryDirectory)).toHaveLength(1);

    await pressControl('Close');

    await waitFor(() => expect(fileSystem.listFiles(fileSystem.temporaryDirectory)).toEqual([]));
  });

  test('shows a PDF with a removed page as images of its current pages', async () => {
    await openDocument(({ database }) => database.query('DELETE FROM pages WHERE "index" = 1'));
    await pressControl('Open page 1 of 1');

    const layout = { width: 390, height: 700 };
    const pager = await screen.findByTestId('image-pager');
    await act(async () => fireEvent(pager, 'layout', { nativeEvent: { layout } }));

    expect(await screen.findByRole('img', { name: 'Page 1' })).toBeOnTheScreen();
  });

  test('reports a damaged file', async () => {
    const { fileSystem } = await openDocument();
    fileSystem.delete(fileSystem.dataDirectory);

    await pressControl('Open page 1 of 2');

    expect(await screen.findByText('This file is damaged and can’t be opened.')).toBeOnTheScreen();
  });
});
