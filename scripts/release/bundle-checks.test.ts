import { findBundleViolations } from './bundle-checks';

const VALID_BUNDLE = {
  byteCount: 6_500_000,
  magicNumber: 0x1f1903c103bc1fc6n,
  sources: ['/index.ts', '/src/domain/questions/test-version.ts', '/node_modules/a/dev/b.js'],
};

it('accepts Hermes bytecode at the size limit', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

it.each([
  ['byteCount (6500001) exceeds 6500000', { byteCount: 6_500_001 }],
  ['is not Hermes bytecode', { magicNumber: 0n }],
  ['the source map does not list /index.ts', { sources: ['index.ts'] }],
])('reports "%s"', (expected, overrides) => {
  expect(findBundleViolations({ ...VALID_BUNDLE, ...overrides })).toEqual([expected]);
});

it.each(['/dev/index.tsx', '/test/setup.ts', '/node_modules/react-native-web/dist/index.js'])(
  'reports the source %s',
  (source) => {
    expect(findBundleViolations({ ...VALID_BUNDLE, sources: ['/index.ts', source] })).toEqual([
      `includes the development source ${source}`,
    ]);
  },
);
