import { isWidgetLink, pressInLink } from '@/lib/glance/widget-link';
import { phone } from '@/lib/this-phone';
import { reportFailure, save, selectDogs } from './home-actions';

/** Where a link that opened the app leads. The widget's logs as Home's own button does, with its toast and Undo. */
export function openLink({ path }: { path: string }): string {
  if (!isWidgetLink(path)) return path;
  const press = pressInLink(phone.log, path);
  if (press) {
    save(press);
    selectDogs(press.dogIds);
  } else reportFailure(new Error('That button is out of date, so nothing was logged.'));
  return '/';
}
