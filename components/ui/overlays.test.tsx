import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createDeadlineServices } from '@/test/createDeadlineServices';
import { pressControl, renderApp } from '@/test/renderApp';

async function openDocument() {
  const { services } = await createDeadlineServices({ at: '2027-01-20T09:00' });
  await renderApp(services);
  await pressControl(/^In 10 days/);
}

test('a sheet dismisses the keyboard when it opens', async () => {
  await openDocument();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('Document options');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a tap dismisses a toast', async () => {
  await openDocument();
  await pressControl(/^Done: /, 'checkbox');

  fireEvent.press(await screen.findByText('Marked as done'));

  expect(screen.queryByText('Marked as done')).not.toBeOnTheScreen();
});
