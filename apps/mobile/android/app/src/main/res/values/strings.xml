<resources>
    <string name="app_name">Saybite</string>
</resources>
