declare module 'exceljs/dist/exceljs.bare.min.js' {
  export * from 'exceljs';
}
