import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { SchemeProvider } from '@/theme';
import type { Question } from './confirm';
import { ConfirmDialog } from './confirm-dialog';
import { noteUncovered } from './touch-guard';

/** `Alert` does nothing in a browser, and `window.confirm` can neither name its buttons nor follow the theme. */
export function confirm(question: Question): Promise<boolean> {
  const root = createRoot(document.createElement('div'));
  return new Promise<boolean>((onAnswer) => {
    root.render(createElement(SchemeProvider, null, createElement(ConfirmDialog, { ...question, onAnswer })));
  }).finally(() => {
    root.unmount();
    noteUncovered();
  });
}
