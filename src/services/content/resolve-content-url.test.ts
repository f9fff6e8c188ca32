import { resolveContentUrl } from './resolve-content-url';

describe('resolveContentUrl', () => {
  it.each([
    ['https://content.example', 'media/a.m4a', 'https://content.example/media/a.m4a'],
    ['https://content.example/', 'media/a.m4a', 'https://content.example/media/a.m4a'],
    ['https://content.example/v1', 'media/a.m4a', 'https://content.example/v1/media/a.m4a'],
    ['https://content.example/v1/', 'media/a.m4a', 'https://content.example/v1/media/a.m4a'],
    ['https://content.example/v1', '/media/a.m4a', 'https://content.example/v1/media/a.m4a'],
    ['http://localhost:8090', 'media/a b.m4a', 'http://localhost:8090/media/a%20b.m4a'],
  ])('resolves %s and %s to %s', (contentUrl, relativeUrl, expectedUrl) => {
    expect(resolveContentUrl(contentUrl, relativeUrl)).toBe(expectedUrl);
  });
});
