import type { ReactNode } from 'react';
import { Notice } from './notice';
import { useAnnouncement } from './use-announcement';

/** Why an action failed, or nothing while it has not. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  useAnnouncement(error?.message);
  return error && <Notice tone="danger">{error.message}</Notice>;
}
