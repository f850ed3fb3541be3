import type { Letter } from './letterPdf';

export const SAMPLE_BILL: Letter = {
  sender: 'Brightwell Energy',
  heading: 'Invoice',
  rows: [
    ['Invoice date', '4 January 2027'],
    ['Meter reading date', '31 December 2026'],
    ['Electricity, 268 kWh', '£80.48'],
    ['VAT at 5%', '£4.02'],
    ['Total', '£84.50'],
    ['Payment due', '25 January 2027'],
  ],
};
