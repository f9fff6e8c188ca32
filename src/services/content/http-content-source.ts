import type { ContentSource } from './content-source';
import { resolveContentUrl } from './resolve-content-url';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_BODY_BYTES = 2_000_000;

function assertBodySize(byteCount: number): void {
  if (byteCount > MAX_BODY_BYTES) {
    throw new Error(`the body exceeds ${MAX_BODY_BYTES} bytes`);
  }
}

/** Counts bytes as they arrive: a chunked or compressed response does not declare its size. */
async function readBodyText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    assertBodySize(byteCount);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

async function requestJson(url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  if (!response.ok || !response.body) {
    throw new Error(`HTTP status ${response.status}`);
  }
  assertBodySize(Number(response.headers.get('Content-Length')));
  return JSON.parse(await readBodyText(response.body));
}

export function createHttpContentSource(
  contentUrl: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): ContentSource {
  async function fetchJson(relativePath: string): Promise<unknown> {
    const url = resolveContentUrl(contentUrl, relativePath);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await requestJson(url, controller.signal);
    } catch (error) {
      const reason = controller.signal.aborted ? `timeout after ${timeoutMs} ms` : String(error);
      // Closes the connection of a response whose body is unread.
      controller.abort();
      throw new Error(`GET ${url} failed: ${reason}`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  return { fetchJson };
}
