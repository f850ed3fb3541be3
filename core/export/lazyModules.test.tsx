const mockLoadedLibraries = [];

jest.mock('@cantoo/pdf-lib', () => mockLoadedLibraries.push('pdf-lib'));
jest.mock('exceljs/dist/exceljs.bare.min.js', () => mockLoadedLibraries.push('exceljs'));
jest.mock('jszip', () => mockLoadedLibraries.push('jszip'));

test('the app loads a library only when an export needs it', () => {
  jest.requireActual('@/app/App');

  jest.requireActual('./lazyModules').loadZipWriter();

  expect(mockLoadedLibraries).toEqual(['jszip']);
});
