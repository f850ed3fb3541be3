import { splitColumns } from './splitColumns';

function createBox(text: string, x: number, width = text.length * 5) {
  return { text, x, y: 100, width, height: 10 };
}

test('splits a line at a wide gap between words', () => {
  const words = [createBox('Moorcroft', 0), createBox('Gas', 48), createBox('Invoice', 300)];

  expect(splitColumns({ ...createBox('Moorcroft Gas Invoice', 0, 335), words })).toEqual([
    createBox('Moorcroft Gas', 0, 63),
    createBox('Invoice', 300),
  ]);
});

test('keeps repeated spaces inside a column', () => {
  const words = [createBox('A', 0), createBox('B', 12), createBox('C', 300)];

  expect(splitColumns({ ...createBox('A  B C', 0, 305), words })[0]?.text).toBe('A  B');
});

test('keeps a line without a wide gap', () => {
  const line = createBox('Total due', 0, 43);

  expect(splitColumns({ ...line, words: [createBox('Total', 0), createBox('due', 28)] })).toEqual([line]);
});

test('keeps a line whose words do not spell its text', () => {
  const line = createBox('Total due', 0, 315);

  expect(splitColumns({ ...line, words: [createBox('otal', 0), createBox('ue', 300)] })).toEqual([line]);
});
