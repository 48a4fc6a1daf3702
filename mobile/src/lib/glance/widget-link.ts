/** An iOS widget's buttons open the app by a link. Any web page can do that too, so the link carries a secret. */
import { newId } from '../identity/new-id';
import type { Log } from '../log/log';
import { WIDGET_ACTIONS, type ButtonPress } from './widget-card';

const WIDGET_LINK = 'puppypottylog://widget?';

/** The secret is kept with the log, so clearing the phone ends every link. */
export async function widgetLinkMaker(log: Log): Promise<(press: ButtonPress) => string> {
  const { membership, preferences } = log.store.getState();
  const secret = preferences.widgetSecret ?? newId();
  if (membership && !preferences.widgetSecret) await log.updatePreferences(() => ({ widgetSecret: secret }));
  return ({ action, dogIds, onceId }) =>
    `${WIDGET_LINK}secret=${secret}&action=${action}&dog=${dogIds[0]}&once=${onceId}`;
}

export function isWidgetLink(url: string): boolean {
  return url.startsWith(WIDGET_LINK);
}

/** Null unless this phone's own widget made the link. */
export function pressInLink(log: Log, url: string): ButtonPress | null {
  const query = new URLSearchParams(url.slice(WIDGET_LINK.length));
  const action = WIDGET_ACTIONS.find((name) => name === query.get('action'));
  const [dogId, onceId] = [query.get('dog'), query.get('once')];
  const isOurs = query.get('secret') === log.store.getState().preferences.widgetSecret;
  return isOurs && action && dogId && onceId ? { action, dogIds: [dogId], onceId } : null;
}
