import { createElement } from 'react';
import { readFileBytes } from '@/core/files/fileChunks';
import type { FakeServices } from '../fakes/createFakeServices';
import { drawToJpeg, type CanvasRuntime } from '../reading/canvasRuntime';
import { createLetterPdf } from '../samples/letterPdf';
import { renderLetter } from '../samples/renderLetter';
import { SAMPLE_BILL } from '../samples/sampleBill';
import { SAMPLE_POLICY } from '../samples/samplePolicy';

const PHOTO_SIZE = { width: 1500, height: 2000 };
const SHEET_FRAME = { x: 195, y: 215, width: 1110, height: 1570 };
const DESK_COLOUR = '#8A6F52';

async function drawBillOnDesk(services: FakeServices, runtime: CanvasRuntime): Promise<Uint8Array> {
  const sheet = await runtime.decodeImage(await renderLetter(services, SAMPLE_BILL));
  const { uri } = await drawToJpeg(runtime, PHOTO_SIZE, (context) => {
    context.fillStyle = DESK_COLOUR;
    context.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
    context.drawImage(sheet, SHEET_FRAME.x, SHEET_FRAME.y, SHEET_FRAME.width, SHEET_FRAME.height);
  });
  return readFileBytes(runtime.fileSystem, uri);
}

/**
 * The camera sees a bill, and the scanner returns a bill and a policy. An address that ends in .pdf returns a bill,
 * one that ends in /stalled never answers, and any other returns status 404.
 */
export function configureCaptureStandIns(services: FakeServices, runtime: CanvasRuntime): void {
  const { camera, documentScanner, httpClient } = services;
  let photoBytes: Promise<Uint8Array> | undefined;

  async function showPhoto(image: HTMLImageElement): Promise<void> {
    image.src = URL.createObjectURL(new Blob([new Uint8Array(await camera.loadPhotoBytes())]));
  }

  camera.loadPhotoBytes = () => (photoBytes ??= drawBillOnDesk(services, runtime));
  camera.renderViewfinder = () =>
    createElement('img', {
      ref: (image: HTMLImageElement | null) => void (image && !image.src && showPhoto(image)),
      alt: '',
      style: { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' },
    });
  documentScanner.loadPageBytes = () =>
    Promise.all([SAMPLE_BILL, SAMPLE_POLICY].map((letter) => renderLetter(services, letter)));
  httpClient.loadResource = async (url) => {
    if (url.endsWith('/stalled')) return new Promise(() => undefined);
    return url.endsWith('.pdf')
      ? { contentType: 'application/pdf', bytes: await createLetterPdf(SAMPLE_BILL) }
      : null;
  };
}
