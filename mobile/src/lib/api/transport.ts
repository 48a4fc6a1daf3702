export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token: string;
  /** The `Potty-Position` header, here and in the response. */
  position?: string;
  body?: unknown;
}

export interface ApiResponse {
  status: number;
  body: unknown;
  /** The `Retry-After` header. */
  retryAfter?: string;
  position?: string;
}

/** Sends one request. It resolves for any status, and rejects when no reply came. */
export type Transport = (request: ApiRequest) => Promise<ApiResponse>;
