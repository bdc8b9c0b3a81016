<resources>
    <string name="app_name">Saybite</string>
    <string name="shortcut_listen_short_label">Listen</string>
    <string name="shortcut_listen_long_label">Say a craving</string>
</resources>
