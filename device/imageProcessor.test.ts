import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { imageProcessor } from './imageProcessor';

const mockFillTransparency = jest.fn();

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo', () => ({
  requireNativeModule: () => ({ fillTransparency: (image: unknown) => mockFillTransparency(image) }),
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

function mockContext() {
  const image = {
    width: 40,
    height: 20,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///a.jpg' }),
  };
  const context = { renderAsync: jest.fn(async () => image), resize: jest.fn(), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

test('fills transparent pixels before it encodes a JPEG on Android', async () => {
  Platform.OS = 'android';
  const { image } = mockContext();

  await imageProcessor.createJpeg('file:///a.png', { maxEdge: 10 });

  expect(mockFillTransparency).toHaveBeenCalledWith(image);
});

test('releases the decoded image if a transform fails', async () => {
  const { context, image } = mockContext();
  context.renderAsync.mockResolvedValueOnce(image).mockRejectedValueOnce(new Error('Out of memory'));

  await expect(imageProcessor.createJpeg('file:///a.png', { maxEdge: 10 })).rejects.toThrow('Out of memory');

  expect(image.release).toHaveBeenCalled();
});
