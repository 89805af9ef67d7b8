import { parse } from 'csv-parse/sync';

/** An exported file's rows by column name, with the spreadsheet guard undone. */
export const readCsv = (text) =>
  parse(text, {
    bom: true,
    columns: true,
    record_delimiter: '\r\n',
    cast: (field) => field.replace(/^'/, ''),
  });

/** The items of a list field. */
export const splitList = (cell) =>
  [...cell.matchAll(/((?:\\.|[^\\;])+)(?:; |$)/gs)].map(([, item]) =>
    item.replace(/\\(.)/gs, '$1'),
  );
