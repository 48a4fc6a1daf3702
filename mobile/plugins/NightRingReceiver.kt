package pottylog.rings

import android.content.Context
import expo.modules.notifications.notifications.model.Notification
import expo.modules.notifications.notifications.model.NotificationBehaviorRecord
import expo.modules.notifications.service.NotificationsService
import expo.modules.notifications.service.delegates.ExpoPresentationDelegate
import expo.modules.notifications.service.interfaces.PresentationDelegate

/** As in notification-channels.ts. */
private const val NIGHT_CHANNEL = "night"

class NightRingReceiver : NotificationsService() {
  override fun getPresentationDelegate(context: Context): PresentationDelegate = NightRingPresenter(context)
}

private class NightRingPresenter(context: Context) : ExpoPresentationDelegate(context) {
  override suspend fun createNotification(
    notification: Notification,
    notificationBehavior: NotificationBehaviorRecord?
  ): android.app.Notification {
    val built = super.createNotification(notification, notificationBehavior)
    if (notification.notificationRequest.trigger?.getNotificationChannel() == NIGHT_CHANNEL) {
      built.category = android.app.Notification.CATEGORY_ALARM
    }
    return built
  }
}
