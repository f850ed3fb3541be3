import { act, screen, waitFor } from '@testing-library/react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BINDER_COLOURS } from '@/models/binder';
import { createDeadlineServices } from '@/test/createDeadlineServices';
import { pressControl, renderApp } from '@/test/renderApp';

async function openDeadlines(...deadlineValues: Parameters<typeof createDeadlineServices>) {
  const { services } = await createDeadlineServices(...deadlineValues);
  await renderApp(services);
  await pressControl('Deadlines', 'tab');
}

test('a day with a deadline has a dot in the binder’s colour', async () => {
  await openDeadlines({ at: '2027-01-13T09:00' });

  expect(await screen.findByTestId('deadline-dot')).toHaveStyle({ backgroundColor: BINDER_COLOURS.blue });
});

test('selecting a day lists its deadlines', async () => {
  await openDeadlines({ at: '2027-01-13T16:00' });

  await pressControl(/13 January, 1 deadline/);

  expect(await screen.findByText('Due 16:00 · Utilities')).toBeOnTheScreen();
});

test('a late deadline leaves the list when it is done and returns with Undo', async () => {
  await openDeadlines({ at: '2027-01-08T09:00' });

  await pressControl('Done: Electricity', 'checkbox');
  await waitFor(() => expect(screen.queryByText('Late')).toBeNull());
  await pressControl('Undo');

  expect(await screen.findByText('Due 8 Jan · Utilities')).toBeOnTheScreen();
});

test('Show more loads further late deadlines', async () => {
  await openDeadlines(...Array.from({ length: 21 }, () => ({ at: '2027-01-08T09:00' })));

  await pressControl('Show more');

  await waitFor(() => expect(screen.getAllByText('Due 8 Jan · Utilities')).toHaveLength(21));
});

test('a swipe to the left shows the next month', async () => {
  await openDeadlines({ at: '2027-02-03T09:00' });
  await screen.findByText('None in January');

  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId('period-swipe'), [{ translationX: -120 }]),
  );

  expect(await screen.findByText('1 in February')).toBeOnTheScreen();
});

test('the year view counts each month and opens it', async () => {
  await openDeadlines({ at: '2027-06-01T09:00' }, { at: '2027-06-30T09:00' }, { at: '2028-06-01T09:00' });

  await pressControl('Year', 'radio');
  await pressControl('June, 2 deadlines');

  expect(await screen.findByText('June 2027')).toBeOnTheScreen();
});
