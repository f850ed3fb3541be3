import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addDocument } from '@/dev/samples/addDocument';
import { createLetterPdf } from '@/dev/samples/letterPdf';
import { withArchive } from '@/dev/samples/withArchive';
import { EXPORT_SCENARIOS } from '@/dev/scenarios/export';
import { createTestServices } from '../createTestArchive';
import { pressControl, renderApp, typeText } from '../renderApp';

let services;

async function openSignatures() {
  await renderApp(services);
  await pressControl('Settings');
  await pressControl(/^Signatures/);
}

async function openPad() {
  await openSignatures();
  await pressControl('Draw a signature');
  await screen.findByLabelText('Signature pad');
}

async function openSignScreen() {
  await EXPORT_SCENARIOS.signatures(services);
  const bytes = await createLetterPdf({
    sender: 'Linden Lettings',
    heading: 'Contract',
    rows: [],
    pageCount: 2,
  });
  await withArchive(services, (archive) => addDocument(archive, bytes, { title: 'Tenancy' }));
  await renderApp(services);
  await pressControl(/^Tenancy/);
  await pressControl('Sign');
  return screen.findByRole('slider');
}

function fireGesture(testId, activeEvents) {
  const events = [
    { ...activeEvents[0], state: State.BEGAN },
    ...activeEvents.map((event) => ({ ...event, state: State.ACTIVE })),
  ];
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function drawStroke() {
  return fireGesture(
    'signature-pad',
    [20, 60, 100].map((x) => ({ x, y: x / 2 })),
  );
}

function dragBy(testId, translationX, translationY) {
  return fireGesture(testId, [
    { translationX: 0, translationY: 0 },
    { translationX, translationY },
  ]);
}

beforeEach(() => {
  services = createTestServices();
});

test('acceptance 9: adding a third signature states the limit of 2', async () => {
  await EXPORT_SCENARIOS.signatures(services);
  await openSignatures();

  await pressControl('Add a signature');

  expect(await screen.findByText(/You can save up to 2 signatures/)).toBeOnTheScreen();
});

test('a drawn signature is listed under its name', async () => {
  await openPad();

  await drawStroke();
  await typeText('Name', 'Initials');
  await pressControl('Save signature');

  expect(await screen.findByRole('button', { name: 'Delete Initials' })).toBeOnTheScreen();
});

test('Undo reverts Clear', async () => {
  await openPad();
  await drawStroke();

  await pressControl('Clear');
  expect(screen.getByRole('button', { name: 'Save signature' })).toBeDisabled();
  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Save signature' })).toBeEnabled();
});

test('a signature is deleted after a confirmation', async () => {
  await EXPORT_SCENARIOS.signatures(services);
  await openSignatures();

  await pressControl('Delete Full name');
  await pressControl('Delete signature');

  await waitFor(() => expect(screen.queryByText('Full name')).toBeNull());
});

test('dragging stops the signature at the edge of the page', async () => {
  await openSignScreen();

  await dragBy('signature-drag', -5000, -5000);

  expect(
    await screen.findByRole('slider', { value: { text: /^0% from the left, 0% from the top/ } }),
  ).toBeOnTheScreen();
});

test('the handle enlarges the signature up to the width of the page', async () => {
  await openSignScreen();

  await dragBy('signature-resize', 5000, 5000);

  expect(await screen.findByRole('slider', { value: { text: /100% wide/ } })).toBeOnTheScreen();
});

test('a screen reader can move the signature', async () => {
  const signature = await openSignScreen();
  await dragBy('signature-drag', -5000, -5000);

  fireEvent(signature, 'accessibilityAction', { nativeEvent: { actionName: 'moveRight' } });

  expect(signature).toHaveAccessibilityValue({ text: /^4% from the left, 0% from the top/ });
});

test('a signed page can be restored to its original', async () => {
  await openSignScreen();
  await pressControl('Next page');
  await screen.findByRole('slider');
  await pressControl('Save signed page');
  await screen.findByText('Page 2 is signed. The original is kept.');
  await pressControl('Sign');
  await pressControl('Next page');

  await pressControl(/Restore the original/);
  await pressControl('Remove signatures');

  await waitFor(() => expect(screen.queryByText('This page is already signed.')).toBeNull());
});
