<!-- Generated from assets/icon/monochrome.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M40 35 H68 A6.5 6.5 0 0 1 74.5 41.5 V69.5 A6.5 6.5 0 0 1 68 76 H40 A6.5 6.5 0 0 1 33.5 69.5 V41.5 A6.5 6.5 0 0 1 40 35 Z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="3" />
    <path
        android:pathData="M40 35 H68 A6.5 6.5 0 0 1 74.5 41.5 V42 H33.5 V41.5 A6.5 6.5 0 0 1 40 35 Z"
        android:fillColor="#FFFFFF" />
    <path
        android:pathData="M43.5 30.5 V36 M64.5 30.5 V36"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.6" />
    <path
        android:pathData="M41 48.5 H67 M45 55.5 H63"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
    <path
        android:pathData="M49.4 65.6 L52.7 68.9 L58.8 62.4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
