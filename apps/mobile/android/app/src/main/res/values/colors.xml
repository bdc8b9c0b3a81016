<resources>
    <color name="app_accent">#0066E0</color>
    <color name="app_background">#F5F5F7</color>
</resources>
