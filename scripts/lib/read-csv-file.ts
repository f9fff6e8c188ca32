import { CsvError, parse } from 'csv-parse/sync';
import { snakeCase } from 'es-toolkit';
import type { z } from 'zod';

import { parseRecord } from './parse-record';
import { readTextFile } from './read-text-file';
import { InputError } from './run-script';

function parseHeader(header: string[], expectedColumns: string[], filePath: string): string[] {
  const columns = header.map(snakeCase);
  const invalidColumns = expectedColumns.filter(
    (expectedColumn) => columns.filter((column) => column === expectedColumn).length !== 1,
  );
  if (invalidColumns.length > 0) {
    throw new InputError(
      `${filePath}: the first row must name each of these columns once: ` +
        `${invalidColumns.join(', ')}; received "${header.join(',')}"`,
    );
  }
  return columns;
}

/** Parses and validates CSV text. The keys of `rowSchema` are the required columns. */
export function parseCsv<Schema extends z.ZodObject>(
  text: string,
  rowSchema: Schema,
  filePath: string,
): z.output<Schema>[] {
  if (text.trim() === '') {
    throw new InputError(`${filePath}: the file is empty; expected a header row`);
  }
  try {
    return parse<object, Record<string, string>>(text, {
      columns: (header: string[]) => parseHeader(header, Object.keys(rowSchema.shape), filePath),
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      // A spreadsheet quotes only its own delimiter, so a final note column may hold the others.
      ignore_last_delimiters: true,
      relax_column_count_less: true,
      skip_records_with_empty_values: true,
      skip_empty_lines: true,
      trim: true,
      on_record: (row, { lines }) => parseRecord(row, rowSchema, `${filePath}: line ${lines}`),
    }) as z.output<Schema>[];
  } catch (error) {
    throw error instanceof CsvError ? new InputError(`${filePath}: ${error.message}`) : error;
  }
}

/** Reads and validates a CSV file. An error names the file, the line and the column. */
export function readCsvFile<Schema extends z.ZodObject>(
  filePath: string,
  rowSchema: Schema,
): z.output<Schema>[] {
  return parseCsv(readTextFile(filePath), rowSchema, filePath);
}
