import { createBankFile, FEED_FILE } from './content-files';

it.each([createBankFile('2008'), createBankFile('2025'), FEED_FILE])(
  'the bundled $path passes validation unchanged',
  ({ schema, bundledItems }) => {
    expect(schema.parse(bundledItems)).toEqual(bundledItems);
  },
);
