import { parseContentUrl } from './parse-content-url';
import { resolveContentUrl } from './resolve-content-url';

it.each([
  ['https://content.example.org', 'https://content.example.org/'],
  ['https://example.org/civics', 'https://example.org/civics/'],
  ['https://example.org/civics/', 'https://example.org/civics/'],
  [' HTTPS://Example.org:8443/Civics\r\n', 'https://example.org:8443/Civics/'],
])('accepts %j as the directory %s', (value, expected) => {
  expect(resolveContentUrl(parseContentUrl(value), 'feed.json')).toBe(`${expected}feed.json`);
});

it.each([
  undefined,
  '',
  'example.org',
  'https://',
  'http://example.org',
  'https://example.org/?token=1',
  'https://example.org/#content',
])('rejects %j', (value) => {
  expect(() => parseContentUrl(value)).toThrow('EXPO_PUBLIC_CONTENT_URL must be an https:// URL');
});

it('names the rejected value', () => {
  expect(() => parseContentUrl('http://example.org')).toThrow('received "http://example.org"');
});
