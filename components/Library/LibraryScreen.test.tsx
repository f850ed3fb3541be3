import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { addBinder, addLetter } from '@/dev/samples/libraryFixtures';
import { pressControl } from '@/test/renderApp';
import { openLibrary } from '@/test/openLibrary';

const SPINE_LABEL = /, \d+ documents?$/;

function listSpineLabels(): string[] {
  return screen.getAllByLabelText(SPINE_LABEL).map(({ props }) => props.accessibilityLabel);
}

function openLibraryWithTwoBinders() {
  return openLibrary(async (archive) => {
    await addBinder(archive, 'Car');
    await addBinder(archive, 'Home');
  });
}

test('sizes a spine by the documents of the binder and its descendants', async () => {
  await openLibrary(async (archive) => {
    const binder = await addBinder(archive, 'Utilities');
    await addLetter(archive, binder);
    await addLetter(archive, await addBinder(archive, 'Energy', { parentId: binder.id }));
  });

  const item = await screen.findByLabelText('Utilities, 2 documents');

  expect(within(item).getByTestId('spine')).toHaveStyle({ width: 28, height: 136 });
});

test('a spine grows only when the shelf is in front again', async () => {
  await openLibrary(async (archive) => {
    await addBinder(archive, 'Car');
    await addLetter(archive, await addBinder(archive, 'Utilities'));
  });
  const getCarSpine = () => screen.getAllByTestId('spine', { includeHiddenElements: true })[0];
  await pressControl('Utilities, 1 document');
  fireEvent(await screen.findByText('Electricity'), 'longPress');
  await pressControl('Move');
  await pressControl('Car', 'radio');
  await screen.findByLabelText('Car, 1 document', { includeHiddenElements: true });
  expect(getCarSpine()).toHaveStyle({ height: 120 });

  await pressControl('Back');

  expect(getCarSpine()).toHaveStyle({ height: 128 });
});

test.each([
  ['2027-01-08', 'Late'],
  ['2027-01-10', 'Today'],
  ['2027-01-13', 'Due Wed'],
  ['2027-01-22', '22 Jan'],
])('badges a binder with a payment due on %s as "%s"', async (dueDate, label) => {
  await openLibrary(async (archive) =>
    addLetter(archive, await addBinder(archive, 'Utilities'), { dueDate }),
  );

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('a long press starts a drag with haptic feedback', async () => {
  const services = await openLibraryWithTwoBinders();
  const playImpact = jest.spyOn(services.haptics, 'playImpact');

  fireEvent(await screen.findByLabelText('Car, 0 documents'), 'longPress');

  expect(playImpact).toHaveBeenCalledTimes(1);
});

test('a drop saves the order, which the binder rows then follow', async () => {
  await openLibraryWithTwoBinders();
  await screen.findByLabelText('Car, 0 documents');

  await act(async () => screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from: 0, to: 1 }));

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: '0 documents' })[0]).toHaveTextContent(/Home/),
  );
});

test('an accessibility action moves a spine', async () => {
  await openLibraryWithTwoBinders();
  const item = await screen.findByLabelText('Home, 0 documents');

  await act(async () => fireEvent(item, 'accessibilityAction', { nativeEvent: { actionName: 'moveLeft' } }));

  expect(listSpineLabels()).toEqual(['Home, 0 documents', 'Car, 0 documents']);
});

test('a spine opens its binder', async () => {
  await openLibraryWithTwoBinders();

  await pressControl('Car, 0 documents');

  expect(await screen.findByText('No documents here yet')).toBeOnTheScreen();
});
