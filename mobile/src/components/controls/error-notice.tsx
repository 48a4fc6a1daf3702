import type { ReactNode } from 'react';
import { Notice } from './notice';

/** Why an action failed, or nothing while it has not. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger">{error.message}</Notice>;
}
