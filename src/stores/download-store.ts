import { chunk, compact, uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Question } from '@/domain/questions/question';
import type { MediaCache } from '@/services/media-cache/media-cache';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** `noSpace`: a clip was reachable but could not be stored. */
type DownloadStatus = 'idle' | 'downloading' | 'complete' | 'failed' | 'noSpace';

/** The state of "Download for offline use". */
export interface DownloadState {
  status: DownloadStatus;
  /** From 0 to 1, while `status` is `downloading`. */
  progress: number;
  /** Reads `status` from the cache, which the system can purge. Cancels the download of another bank. */
  checkDownload: (questions: Question[]) => void;
  startDownload: (questions: Question[]) => Promise<void>;
  cancelDownload: () => void;
}

function listMediaUrls(questions: Question[]): string[] {
  const urls = questions.flatMap((question) => [
    question.questionAudioUrl,
    question.answerAudioUrl,
    question.videoUrl,
  ]);
  return uniq(compact(urls));
}

export function createDownloadStore(mediaCache: MediaCache): StoreApi<DownloadState> {
  let controller = new AbortController();
  let requestedQuestions: Question[] = [];

  async function downloadClip(mediaUrl: string): Promise<'complete' | 'failed' | 'noSpace'> {
    try {
      await mediaCache.getClipUri(mediaUrl);
      return mediaCache.hasClip(mediaUrl) ? 'complete' : 'noSpace';
    } catch {
      return 'failed';
    }
  }

  return createStore<DownloadState>((set, get) => {
    function stopDownload(status: DownloadStatus): void {
      controller.abort();
      set({ status });
    }

    return {
      status: 'idle',
      progress: 0,
      cancelDownload: () => stopDownload('idle'),

      checkDownload(questions) {
        if (listMediaUrls(questions).every((url) => mediaCache.hasClip(url))) {
          stopDownload('complete');
        } else if (get().status === 'complete' || questions !== requestedQuestions) {
          stopDownload('idle');
        }
      },

      async startDownload(questions) {
        controller.abort();
        controller = new AbortController();
        requestedQuestions = questions;
        const { signal } = controller;
        const mediaUrls = listMediaUrls(questions);
        let completeCount = 0;
        set({ status: 'downloading', progress: 0 });

        for (const batch of chunk(mediaUrls, CONCURRENT_DOWNLOAD_COUNT)) {
          const results = await Promise.all(batch.map(downloadClip));
          if (signal.aborted) {
            return;
          }
          const failure = results.find((result) => result !== 'complete');
          if (failure) {
            stopDownload(failure);
            return;
          }
          completeCount += batch.length;
          set({ progress: completeCount / mediaUrls.length });
        }
        stopDownload('complete');
      },
    };
  });
}
