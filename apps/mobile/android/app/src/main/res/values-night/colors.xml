<resources>
    <color name="app_accent">#4DA3FF</color>
    <color name="app_background">#000000</color>
</resources>
