<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="listen"
        android:shortcutLongLabel="@string/shortcut_listen_long_label"
        android:shortcutShortLabel="@string/shortcut_listen_short_label">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="saybite://listen"
            android:targetClass="com.saybite.app.ShortcutActivity"
            android:targetPackage="com.saybite.app" />
    </shortcut>
</shortcuts>
