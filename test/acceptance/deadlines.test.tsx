import { act, screen, waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';
import { decodeUtf8 } from '@/core/bytes';
import { createDeadlineServices } from '../createDeadlineServices';
import { pressControl, renderApp, typeText } from '../renderApp';

async function openDocument() {
  const { services } = await createDeadlineServices({ at: '2027-01-20T14:30' });
  await renderApp(services);
  await pressControl(/^In 10 days/);
  return services;
}

async function openEditor() {
  const services = await openDocument();
  await pressControl(/^Pay £84\.50/);
  return services;
}

async function saveNewDeadline() {
  await pressControl('Add a deadline');
  await typeText('Title', 'Send the meter reading');
  await pressControl(/^Date/);
  await pressControl('Next month');
  await pressControl('24');
  await pressControl('Save deadline');
}

test('acceptance 8: Add to Calendar creates an event with the same title and time', async () => {
  const { calendar } = await openEditor();

  await pressControl(/^Add to Calendar/);

  expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  expect(calendar.events).toMatchObject([{ title: 'Electricity', startDate: new Date(2027, 0, 20, 14, 30) }]);
});

test('a second Add to Calendar asks before it duplicates the event', async () => {
  const { calendar } = await openEditor();
  await pressControl(/^Add to Calendar/);
  await screen.findByText('Added to your calendar');

  await pressControl(/^Add to Calendar/);

  expect(await screen.findByText('Already in your calendar')).toBeOnTheScreen();
  expect(calendar.events).toHaveLength(1);
});

test.each([
  [{ permissionResponse: 'denied' }, /Allow calendar access/],
  [{ hasWritableCalendar: false }, /no calendar to add to/],
])('Add to Calendar shows an error toast for %j', async (calendarState, expectedMessage) => {
  const { calendar } = await openEditor();
  Object.assign(calendar, calendarState);

  await pressControl(/^Add to Calendar/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('Share as event shares an iCalendar file with the edited title', async () => {
  const { shareSheet } = await openEditor();
  await typeText('Title', 'Strom, März');

  await pressControl(/^Share as event/);

  await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ name: 'Deadline 2027-01-20.ics' }]));
  const calendar = ICAL.Component.fromString(decodeUtf8(shareSheet.sharedFiles[0]!.bytes));
  expect(calendar.getFirstSubcomponent('vevent')?.getFirstPropertyValue('summary')).toBe('Strom, März');
});

test('saving a deadline asks for the permission and schedules with the binder’s lead time', async () => {
  const { notificationScheduler } = await openDocument();

  await saveNewDeadline();

  await screen.findByText('In 45 days');
  const requests = [...notificationScheduler.requests.values()].filter(({ title }) =>
    title.startsWith('Send'),
  );
  expect(requests.map(({ fireAt }) => fireAt)).toEqual([new Date(2027, 1, 10, 9), new Date(2027, 1, 24, 9)]);
});

test('with the permission denied, the deadline is saved and a banner links to the settings', async () => {
  const { notificationScheduler, systemSettings } = await openDocument();
  notificationScheduler.permissionResponse = 'denied';

  await saveNewDeadline();
  await screen.findByText('In 45 days');
  await pressControl(/Open Settings/);

  expect(systemSettings.openCount).toBe(1);
});

test('a permission granted in the settings takes effect on return to the foreground', async () => {
  const { notificationScheduler, appLifecycle } = await openDocument();
  await screen.findByText(/Notifications are off/);

  notificationScheduler.permission = 'granted';
  act(() => appLifecycle.setState('active'));

  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull());
  expect(notificationScheduler.requests.size).toBe(2);
});

test('the editor changes the time', async () => {
  await openEditor();

  await pressControl(/^Time/);
  await pressControl('07:30', 'radio');
  await pressControl(':15', 'radio');
  await pressControl('Set to 07:15');
  await pressControl('Save deadline');

  expect(await screen.findByText(/20 Jan · 07:15 · reminder on/)).toBeOnTheScreen();
});

test('a new deadline without a date shows the error beside the field', async () => {
  await openDocument();
  await pressControl('Add a deadline');

  await pressControl('Save deadline');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a date.');
});

test('the editor marks a deadline as done', async () => {
  await openEditor();

  await pressControl('Mark as done');

  expect(await screen.findByRole('button', { name: 'Mark as not done' })).toBeOnTheScreen();
});

test('the editor deletes a deadline after a confirmation', async () => {
  await openEditor();

  await pressControl('Delete deadline');
  await pressControl('Delete');

  expect(await screen.findByText('No deadlines')).toBeOnTheScreen();
});
