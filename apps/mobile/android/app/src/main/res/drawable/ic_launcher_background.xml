<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0h108v108h-108z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:startX="21.4"
                android:startY="15.15"
                android:endX="86.6"
                android:endY="92.85"
                android:type="linear">
                <item android:color="#2A9BFF" android:offset="0" />
                <item android:color="#007AFF" android:offset="0.35" />
                <item android:color="#5856D6" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
