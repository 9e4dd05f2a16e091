<resources>
    <string name="app_name">Plana</string>
</resources>
