import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { readJsonLinesFile } from './read-json-lines-file';
import { withTemporaryDirectory } from './temporary-directory';

function readCases(text: string) {
  return withTemporaryDirectory((directory) => {
    const filePath = path.join(directory, 'cases.jsonl');
    writeFileSync(filePath, text);
    return readJsonLinesFile(filePath, z.object({ count: z.int() }));
  });
}

describe('readJsonLinesFile', () => {
  it('ignores a byte order mark, CRLF and empty lines', async () => {
    expect(await readCases('\ufeff{"count":1}\r\n \r\n{"count":2}\r\n')).toEqual([
      { count: 1 },
      { count: 2 },
    ]);
  });

  it('names the line of a syntax error', async () => {
    await expect(readCases('{"count":1}\n\n{')).rejects.toThrow(
      'cases.jsonl: line 3: expected one JSON value a line',
    );
  });

  it('names the line, field and value of an invalid record', async () => {
    await expect(readCases('{"count":"two"}')).rejects.toThrow(
      'cases.jsonl: line 1: count ("two")',
    );
  });
});
