import { SECOND } from '@potty/core/time';
import type { ApiRequest, ApiResponse, Transport } from './transport';

/** Leaves time for an entry to reach the other phones within 10 seconds. */
export const LONGEST_SILENCE = 4 * SECOND;
/** A poor link's bytes a millisecond. The system takes an upload whole, so its way out shows no progress. */
const SLOWEST_UPLOAD = 20;

export type Attempt = (request: ApiRequest, signal: AbortSignal, onProgress: () => void) => Promise<ApiResponse>;

/** These make a new secret each time, so the first reply might name one that the second try has replaced. */
const isUnrepeatable = ({ path }: ApiRequest): boolean => /\/(code|recovery-link)$/.test(path);

/** A browser holds a GET back until an identical one has been answered. */
function numbered(request: ApiRequest, earlierTries: number): ApiRequest {
  const { method, path } = request;
  if (method !== 'GET' || earlierTries === 0) return request;
  return { ...request, path: `${path}${path.includes('?') ? '&' : '?'}try=${earlierTries + 1}` };
}

/**
 * A request sent just as the network changed can hang until it times out. So while one shows no progress, it is sent
 * again beside itself, and the first reply counts. The first try stays open, since the network may only be slow.
 */
export function withSecondTries(attempt: Attempt): Transport {
  return async (request) => {
    const patience = LONGEST_SILENCE + JSON.stringify(request.body ?? '').length / SLOWEST_UPLOAD;
    const ended = new AbortController();
    let tries = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise<ApiResponse>((resolve, reject) => {
        function waitAnew(): void {
          clearTimeout(timer);
          if (ended.signal.aborted || isUnrepeatable(request)) return;
          timer = setTimeout(() => send(() => undefined), patience);
        }
        function send(onFailure: (error: unknown) => void): void {
          waitAnew();
          attempt(numbered(request, tries++), ended.signal, waitAnew).then(resolve, onFailure);
        }
        send(reject);
      });
    } finally {
      clearTimeout(timer);
      ended.abort();
    }
  };
}
