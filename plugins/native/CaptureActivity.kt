package {{package}}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

/**
 * Forwards the capture link for the assistant entry, whose intent React Native would not report,
 * and for the static shortcut, which would otherwise clear the task and any open editor with it.
 */
class CaptureActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val capture = Intent(Intent.ACTION_VIEW, Uri.parse("{{capture}}"), this, MainActivity::class.java)
    startActivity(capture.addFlags(Intent.FLAG_ACTIVITY_NEW_TASK))
    finish()
  }
}
