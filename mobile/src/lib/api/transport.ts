export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token: string;
  body?: unknown;
}

export interface ApiResponse {
  status: number;
  body: unknown;
  /** The `Retry-After` header. */
  retryAfter?: string;
}

/** Sends one request. It resolves for any status, and rejects when no reply came. */
export type Transport = (request: ApiRequest) => Promise<ApiResponse>;
