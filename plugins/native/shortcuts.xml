<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="capture"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/capture_shortcut">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="{{capture}}"
      android:targetPackage="{{package}}"
      android:targetClass="{{package}}.CaptureActivity" />
  </shortcut>
</shortcuts>
