import type { UploadResult, UploadService } from '~/types/export';
import type { Clock } from '~/types/platform';
import { createUploadRequest } from './upload-request';

export const UPLOAD_TIMEOUT_MS = 60_000;

/** Some servers answer 409 when their import queue is full. */
const RETRYABLE_CLIENT_STATUSES = [408, 409, 429];

function interpretStatus(status: number): UploadResult {
  if (status >= 200 && status < 300) return { state: 'done' };
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return { state: 'pending', message: `The server is busy or down (${status}).` };
  }
  if (status === 401 || status === 403) {
    return {
      state: 'failed',
      message: `The server refused the access key (${status}). Check it in Settings.`,
    };
  }
  if (status < 400) {
    return {
      state: 'failed',
      message: 'The link redirects elsewhere. Enter the final link in Settings.',
    };
  }
  return {
    state: 'failed',
    message: `The server rejected the upload (${status}). Check the link in Settings.`,
  };
}

export function createHttpUploadService(clock: Clock, createUuid: () => string): UploadService {
  return {
    async upload(fitFile, summary, destination) {
      const abortController = new AbortController();
      const cancelTimer = clock.startTimer(() => abortController.abort(), UPLOAD_TIMEOUT_MS);
      try {
        const { url, headers, body } = createUploadRequest(
          fitFile,
          summary,
          destination,
          createUuid(),
        );
        // Following a redirect would send the access key to a host that the user did not enter.
        const response = await fetch(url, {
          method: 'POST',
          headers,
          body,
          redirect: 'manual',
          credentials: 'omit',
          signal: abortController.signal,
        });
        return interpretStatus(response.status);
      } catch {
        // The error is dropped because its message can contain the URL or a header value.
        const message = abortController.signal.aborted
          ? 'The server took too long to answer.'
          : 'The server couldn’t be reached.';
        return { state: 'pending', message };
      } finally {
        cancelTimer();
      }
    },
  };
}
