<!-- The path of apps/shared/assets/icon.svg, on the 108 dp canvas of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M54 30a18 18 0 0 0-18 18c0 11.2 11.4 23.9 16.2 28.7a2.55 2.55 0 0 0 3.6 0C60.6 71.9 72 59.2 72 48a18 18 0 0 0-18-18zM52.6 37.1a8.8 8.8 0 0 0 12.3 12.3A11 11 0 1 1 52.6 37.1z" />
</vector>
