<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="120dp"
    android:height="120dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path android:pathData="M0,60a60,60 0,1 0,120 0a60,60 0,1 0,-120 0z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:startX="5.67"
                android:startY="-4.75"
                android:endX="114.33"
                android:endY="124.75"
                android:type="linear">
                <item android:color="#2A9BFF" android:offset="0" />
                <item android:color="#007AFF" android:offset="0.35" />
                <item android:color="#5856D6" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:pathData="M31.68,55.14v9.72 M45.84,47.04v25.92 M60,37.44v45.12 M74.16,45.24v29.52 M88.32,53.94v12.12"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="7.68" />
</vector>
