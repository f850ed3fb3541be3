import fc from 'fast-check';
import ICAL from 'ical.js';
import { decodeUtf8, encodeUtf8 } from '@/core/bytes';
import { serializeEvent } from './icalendar';

const START_DATE = new Date(2027, 5, 30, 9);
const END_DATE = new Date(2027, 5, 30, 9, 30);

function serializeTitle(title: string): string {
  return serializeEvent({ title, startDate: START_DATE, endDate: END_DATE }, 'uid-1', new Date(2027, 0, 10));
}

function parseEvents(text: string) {
  const calendar = new ICAL.Component(ICAL.parse(decodeUtf8(encodeUtf8(text))));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

const titleArbitrary = fc.string({
  unit: fc.constantFrom(...'an ,;:\\"\nüß€請🏠'),
  minLength: 1,
  maxLength: 200,
  size: 'max',
});

test('an independent parser reads back the start and end', () => {
  const [event] = parseEvents(serializeTitle('Rent'));

  expect([event?.startDate.toJSDate(), event?.endDate.toJSDate()]).toEqual([START_DATE, END_DATE]);
});

test('an independent parser reads back titles with commas, line breaks and non-ASCII text', () => {
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      expect(parseEvents(serializeTitle(title)).map(({ summary }) => summary)).toEqual([title]);
    }),
  );
});

test('no line exceeds 75 bytes', () => {
  fc.assert(
    fc.property(titleArbitrary, (title) =>
      serializeTitle(title)
        .split('\r\n')
        .every((line) => encodeUtf8(line).length <= 75),
    ),
  );
});

test('a title that contains iCalendar syntax stays text', () => {
  const events = parseEvents(serializeTitle('Rent\r\nEND:VEVENT\rBEGIN:VEVENT\u0000'));

  expect(events.map(({ summary }) => summary)).toEqual(['Rent\nEND:VEVENT\nBEGIN:VEVENT']);
});
