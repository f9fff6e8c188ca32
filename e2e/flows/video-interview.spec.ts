import { expect, type Request } from '@playwright/test';

import { test, type AppDriver } from '../app-driver';

/** The static files of the content host. */
const CONTENT_PATH_PATTERN =
  /^\/(officeholders\.json|questions\/20(08|25)\.json|media\/(\w+\/)?[0-9a-f]+\.(m4a|mp4))$/;
/** Files that a phone has in its bundle; the preview loads them from Metro. */
const BUNDLE_PATH_PATTERN = /^\/($|assets\/|favicon\.ico|.*\.bundle)/;

async function passInterview(app: AppDriver, answerCount: number) {
  await app.control('setScenarios', { speech: 'available' });
  await app.startRound('full', 'Video');
  for (let index = 0; index < answerCount; index += 1) {
    await app.expectText(`${index + 1} of up to`);
    await app.sayAnswer(`I believe ${await app.readCorrectAnswer()}`);
  }
  await app.expectText(`${answerCount} of ${answerCount} correct`);
}

test('a whole video interview plays its real clips, with scripted speech', async ({
  app,
  page,
}) => {
  const endedClipUrls = new Set<string>();
  await page.exposeFunction('reportEndedClip', (url: string) => void endedClipUrls.add(url));
  await page.addInitScript(() => {
    document.addEventListener(
      'ended',
      (event) => globalThis.reportEndedClip(event.target.currentSrc),
      true,
    );
  });
  await app.open({});

  await passInterview(app, 12);

  expect(endedClipUrls.size).toBe(12);
});

test('a lookup and an interview send only GETs for static content', async ({ app, page, baseURL }, {
  config,
}) => {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  await app.open({ testVersion: '2008' });

  await app.tap(/^Add your local answers/);
  await app.lookUpAddress('350 Fifth Avenue', '10001');
  await app.tap('Save');
  await passInterview(app, 6);

  expect(requests.length).toBeGreaterThan(6);
  for (const request of requests) {
    const { origin, pathname, search } = new URL(request.url());
    expect(request.method()).toBe('GET');
    expect([baseURL, config.metadata.contentOrigin]).toContain(origin);
    expect(pathname + search).toMatch(
      origin === baseURL ? BUNDLE_PATH_PATTERN : CONTENT_PATH_PATTERN,
    );
    expect(request.url() + JSON.stringify(request.headers())).not.toMatch(
      /fifth|10001|believe|constitution/i,
    );
  }
});
