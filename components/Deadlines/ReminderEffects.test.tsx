import { act, screen } from '@testing-library/react-native';
import { createDeadlineServices } from '@/test/createDeadlineServices';
import { pressControl, renderApp } from '@/test/renderApp';

async function createFixture() {
  const { services, deadlines } = await createDeadlineServices({ at: '2027-01-20T09:00' });
  return { services, scheduler: services.notificationScheduler, documentId: deadlines[0]!.documentId };
}

test('a tap on a notification opens its document', async () => {
  const { services, scheduler, documentId } = await createFixture();
  await renderApp(services);

  act(() => scheduler.emitTap(documentId));

  expect(await screen.findByRole('heading', { name: 'Electricity' })).toBeOnTheScreen();
});

test('the tap that launches the app opens its document', async () => {
  const { services, scheduler, documentId } = await createFixture();
  scheduler.emitTap(documentId);

  await renderApp(services);

  expect(await screen.findByRole('heading', { name: 'Electricity' })).toBeOnTheScreen();
});

test('a tap on the overflow notification opens Deadlines', async () => {
  const { services, scheduler } = await createFixture();
  await renderApp(services);

  act(() => scheduler.emitTap(null));

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

test('a scheduling failure shows a banner whose retry schedules the reminders', async () => {
  const { services, scheduler } = await createFixture();
  scheduler.permission = 'granted';
  const schedule = jest.spyOn(scheduler, 'schedule').mockRejectedValue(new Error('Scheduling failed'));
  await renderApp(services);
  await screen.findByText(/Couldn’t schedule your reminders/);

  schedule.mockRestore();
  await pressControl(/Try again/);

  expect(scheduler.requests.size).toBe(2);
});

test('on the next day Home shows a bill as late and drops a direct debit from “To pay”', async () => {
  const { services } = await createDeadlineServices(
    { at: '2027-01-10T09:00' },
    { at: '2027-01-10T09:00', isDirectDebit: true },
  );
  await renderApp(services);
  await screen.findByText('£169');

  services.clock.setNow(new Date(2027, 0, 11));
  act(() => services.appLifecycle.setState('active'));

  expect(await screen.findByText('£85')).toBeOnTheScreen();
  expect(screen.getByText('1 day late')).toBeOnTheScreen();
});
