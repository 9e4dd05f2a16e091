<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_log"
        android:shortcutId="log"
        android:shortcutShortLabel="@string/shortcut_log">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="plana://app/log"
            android:targetClass="app.plana.MainActivity"
            android:targetPackage="app.plana" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_activity"
        android:shortcutId="activity"
        android:shortcutShortLabel="@string/shortcut_activity">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="plana://app/activity"
            android:targetClass="app.plana.MainActivity"
            android:targetPackage="app.plana" />
    </shortcut>
</shortcuts>
