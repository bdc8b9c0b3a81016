<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M34.46,50.65v6.71 M44.23,45.06v17.88 M54,38.43v31.13 M63.77,43.82v20.37 M73.54,49.82v8.36"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5.3" />
</vector>
