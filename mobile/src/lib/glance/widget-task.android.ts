/** Android starts the app with no screen for a press on the widget, and whenever it wants the widget drawn. */
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { logPress, syncAndReplan } from '../reminders/this-phone-reminders';
import { forgetDrawing } from './draw-glances';
import type { ButtonPress } from './widget-card';

registerWidgetTaskHandler(async ({ widgetAction, clickActionData }) => {
  if (widgetAction === 'WIDGET_DELETED') return;
  if (widgetAction === 'WIDGET_CLICK') return logPress(JSON.parse(String(clickActionData?.press)) as ButtonPress);
  forgetDrawing();
  await syncAndReplan();
});
