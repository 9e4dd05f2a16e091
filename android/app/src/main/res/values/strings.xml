<resources>
    <string name="app_name">Plana</string>
    <string name="shortcut_activity">Activity</string>
    <string name="shortcut_log">Log case</string>
</resources>
