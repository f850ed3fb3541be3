import { fireEvent, screen } from '@testing-library/react-native';
import { createLetterPhoto } from '@/dev/node/letterPhoto';
import { SAMPLE_BILL } from '@/dev/samples/sampleBill';
import { createTestServices, listStoredFiles } from '@/test/createTestArchive';
import { pressControl, renderApp } from '@/test/renderApp';

async function openCamera(services = createTestServices()) {
  services.camera.loadPhotoBytes = () => createLetterPhoto(SAMPLE_BILL);
  await renderApp(services);
  await pressControl('Add a document');
  await pressControl('You frame each page');
  return services;
}

async function addPage() {
  await pressControl('Take photo');
  await pressControl('Use page');
}

test('takes two pages and opens them in Review', async () => {
  await openCamera();

  await addPage();
  await addPage();
  await pressControl('Done');

  expect(await screen.findByText(/^2 pages/)).toBeOnTheScreen();
});

test('crops the photo to the adjusted frame', async () => {
  const services = await openCamera();
  const createJpeg = jest.spyOn(services.imageProcessor, 'createJpeg');
  await addPage();

  await pressControl('Take photo');
  fireEvent(await screen.findByLabelText('Top left corner'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await pressControl('Use page');
  await screen.findByText('Page 3');

  const [guideCrop, adjustedCrop] = createJpeg.mock.calls.flatMap(([, { crop }]) => crop ?? []);
  expect(adjustedCrop.x).toBeGreaterThan(guideCrop.x);
});

test('deletes a photo that is retaken', async () => {
  const services = await openCamera();

  await pressControl('Take photo');
  await pressControl('Retake');

  expect(listStoredFiles(services)).toEqual([]);
});

test('offers a page after a relaunch although Done was never pressed', async () => {
  const services = await openCamera();
  await addPage();
  await screen.findByText('Page 2');

  screen.unmount();
  await renderApp(services);

  expect(await screen.findByText('You have 1 unsaved document.')).toBeOnTheScreen();
});

test('switches the torch on', async () => {
  const services = await openCamera();

  await pressControl('Turn light on');

  expect(services.camera.isTorchOn).toBe(true);
});

test('says so if the camera does not start', async () => {
  const services = createTestServices();
  services.camera.isAvailable = false;

  await openCamera(services);

  expect(await screen.findByText('Couldn’t start the camera')).toBeOnTheScreen();
});
