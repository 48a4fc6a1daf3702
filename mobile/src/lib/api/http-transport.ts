import { SECOND } from '@potty/core/time';
import axios from 'axios';
import { serverUrl } from './server-url';
import type { Transport } from './transport';

export const httpTransport: Transport = async ({ method, path, token, body }) => {
  const { status, data, headers } = await axios.request<unknown>({
    method,
    url: serverUrl() + path,
    data: body,
    headers: { Authorization: `Bearer ${token}` },
    timeout: 20 * SECOND,
    validateStatus: null,
  });
  return { status, body: data, retryAfter: headers['retry-after'] };
};
