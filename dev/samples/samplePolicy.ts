import type { Letter } from './letterPdf';

export const SAMPLE_POLICY: Letter = {
  sender: 'Northgate Mutual',
  heading: 'Home insurance policy schedule',
  colour: '#28407A',
  rows: [
    ['Policy number', 'HM-204-771'],
    ['Date of issue', '6 January 2027'],
    ['Total premium', '£312.00'],
    ['Cover starts', '1 February 2027'],
    ['Expiry date', '31 January 2028'],
  ],
};
