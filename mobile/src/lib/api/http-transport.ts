import { SECOND } from '@potty/core/time';
import axios from 'axios';
import { withSecondTries } from './second-tries';
import { serverUrl } from './server-url';
import type { Transport } from './transport';

export const httpTransport: Transport = withSecondTries(async ({ method, path, token, body }, signal, onProgress) => {
  const { status, data, headers } = await axios.request<unknown>({
    method,
    url: serverUrl() + path,
    data: body,
    headers: { Authorization: `Bearer ${token}` },
    timeout: 20 * SECOND,
    signal,
    onDownloadProgress: onProgress,
    validateStatus: null,
  });
  return { status, body: data, retryAfter: headers['retry-after'] };
});
