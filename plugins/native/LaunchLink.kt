package {{package}}

import android.content.Intent
import android.net.Uri

private val HEALTH_PRIVACY_ACTIONS =
  setOf<String?>("androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE")

/**
 * Recents and a restored activity replay the intent that first launched the app, so its link is dropped.
 * Health Connect's privacy link opens the screen that says what is read and where it stays.
 * A launch from the icon gets a link of its own, for "Listen when the app opens".
 */
fun settleLaunchLink(intent: Intent, restored: Boolean) {
  if (restored || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
    intent.data = null
  } else if (intent.action in HEALTH_PRIVACY_ACTIONS) {
    intent.action = Intent.ACTION_VIEW
    intent.data = Uri.parse("{{health}}")
  } else if (intent.data == null && intent.hasCategory(Intent.CATEGORY_LAUNCHER) && !intent.hasExtra("notificationResponse")) {
    intent.data = Uri.parse("{{opened}}")
  }
}
