import { screen } from '@testing-library/react-native';
import { createDeadlineServices } from '@/test/createDeadlineServices';
import { pressControl, renderApp } from '@/test/renderApp';

async function openDateSheet(locale: string) {
  const { services } = await createDeadlineServices({ at: '2027-01-20T09:00' });
  services.deviceInfo.locale = locale;
  await renderApp(services);
  await pressControl(/^In 10 days/);
  await pressControl(/^Pay /);
  await pressControl(/^Date/);
}

test('names the month in the phone’s locale', async () => {
  await openDateSheet('de-DE');

  await pressControl('Previous month');

  expect(await screen.findByText('Dezember 2026')).toBeOnTheScreen();
});

test('selects a day in a distant year', async () => {
  await openDateSheet('en-GB');

  await pressControl(/choose month and year/);
  await pressControl('Next years');
  await pressControl('2036', 'radio');
  await pressControl('Feb', 'radio');
  await pressControl('29');

  expect(await screen.findByText('29 February 2036')).toBeOnTheScreen();
});
