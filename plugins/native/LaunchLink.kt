package {{package}}

import android.content.Intent
import android.net.Uri

/**
 * Recents and a restored activity replay the intent that first launched the app, so its link is dropped.
 * A launch from the icon gets a link of its own, for "Listen when the app opens".
 */
fun settleLaunchLink(intent: Intent, restored: Boolean) {
  if (restored || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
    intent.data = null
  } else if (intent.data == null && intent.hasCategory(Intent.CATEGORY_LAUNCHER) && !intent.hasExtra("notificationResponse")) {
    intent.data = Uri.parse("{{opened}}")
  }
}
