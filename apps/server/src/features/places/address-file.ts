import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

import { CsvError, type Options, parse } from 'csv-parse';

import { SetupError } from '#platform/errors';

const HEADINGS = {
  lng: ['lon', 'lng', 'long', 'longitude', 'x'],
  lat: ['lat', 'latitude', 'y'],
  number: ['number', 'housenumber', 'streetnumber'],
  street: ['street', 'streetname'],
  city: ['city', 'town'],
  region: ['region', 'state'],
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode'],
};

type Column = keyof typeof HEADINGS;
export type AddressCells = Record<Column, string>;

export interface AddressRow {
  line: number;
  /** Absent if the row has more cells than the header, so that none can be trusted. */
  cells?: AddressCells;
}

const COLUMNS = Object.keys(HEADINGS) as Column[];
const REQUIRED: Column[] = ['lng', 'lat', 'number', 'street'];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const MAX_ROW_CHARACTERS = 64_000;

function readRecords(file: string, options: Options): AsyncIterable<string[]> {
  const parser = parse({
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_CHARACTERS,
    ...options,
  });
  // A failure reaches whoever iterates over the parser.
  return pipeline(createReadStream(file), parser, () => undefined);
}

const toHeadings = (record: string[]) =>
  record.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
const positionOf = (column: Column, headings: string[]) =>
  HEADINGS[column].map((name) => headings.indexOf(name)).find((at) => at >= 0) ?? -1;

async function findHeader(file: string) {
  let missing = REQUIRED;
  for (const delimiter of DELIMITERS) {
    let line = 0;
    const options = {
      delimiter,
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
      quote: null,
    };
    for await (const record of readRecords(file, options)) {
      line += 1;
      const headings = toHeadings(record);
      const absent = REQUIRED.filter((column) => positionOf(column, headings) < 0);
      if (absent.length === 0) return { delimiter, line, headings };
      if (absent.length < missing.length) missing = absent;
    }
  }
  const names = missing.map((column) => HEADINGS[column][0]?.toUpperCase()).join(', ');
  throw new SetupError(
    `${file} has no header with ${names}. It must be a CSV file with the columns LON, LAT, NUMBER and STREET.`,
  );
}

function explain(file: string, error: unknown): never {
  if (error instanceof CsvError) {
    throw new SetupError(`${file} is not valid CSV; look for a quote left open. ${error.message}`);
  }
  if (error instanceof Error && 'syscall' in error) {
    throw new SetupError(`${file} could not be read: ${error.message}`);
  }
  throw error;
}

/** Finds the header at once, and gives the rows below it as they are asked for. */
export async function openAddressFile(file: string): Promise<AsyncIterable<AddressRow>> {
  const header = await findHeader(file).catch((error: unknown) => explain(file, error));
  const positions = COLUMNS.map((column) => [column, positionOf(column, header.headings)] as const);

  async function* rows() {
    let { line } = header;
    try {
      for await (const record of readRecords(file, {
        delimiter: header.delimiter,
        from_line: line + 1,
      })) {
        line += 1;
        const values = record.map((cell) => cell.trim());
        if (!values.some(Boolean)) continue;
        const cells = Object.fromEntries(
          positions.map(([column, at]) => [column, values[at] ?? '']),
        );
        const overflows = values.slice(header.headings.length).some(Boolean);
        yield { line, cells: overflows ? undefined : (cells as AddressCells) };
      }
    } catch (error) {
      explain(file, error);
    }
  }
  return rows();
}
