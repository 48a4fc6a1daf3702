import { POSITION_HEADER } from '@potty/core/rollback';
import { SECOND } from '@potty/core/time';
import axios from 'axios';
import { withSecondTries } from './second-tries';
import { serverUrl } from './server-url';
import type { Transport } from './transport';

export const httpTransport: Transport = withSecondTries(async (request, signal, onProgress) => {
  const { method, path, token, position, body } = request;
  const { status, data, headers } = await axios.request<unknown>({
    method,
    url: serverUrl() + path,
    data: body,
    headers: { Authorization: `Bearer ${token}`, [POSITION_HEADER]: position },
    timeout: 20 * SECOND,
    signal,
    onDownloadProgress: onProgress,
    validateStatus: null,
  });
  return { status, body: data, retryAfter: headers['retry-after'], position: headers[POSITION_HEADER] };
});
