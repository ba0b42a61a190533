<!-- Generated from assets/icon/foreground.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M39 33 H69 A8 8 0 0 1 77 41 V70 A8 8 0 0 1 69 78 H39 A8 8 0 0 1 31 70 V41 A8 8 0 0 1 39 33 Z"
        android:fillColor="#FFFFFF" />
    <path
        android:pathData="M39 33 H69 A8 8 0 0 1 77 41 V42.5 H31 V41 A8 8 0 0 1 39 33 Z"
        android:fillColor="#8FC4FF" />
    <path
        android:pathData="M43 30.3 V36 M65 30.3 V36"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.6" />
    <path
        android:pathData="M38.5 48.4 H69.5"
        android:strokeColor="#BBDBFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.8" />
    <path
        android:pathData="M44 55.2 H64"
        android:strokeColor="#4DA3FF"
        android:strokeLineCap="round"
        android:strokeWidth="3.8" />
    <path
        android:pathData="M54 60 A7 7 0 0 1 54 74 A7 7 0 0 1 54 60 Z"
        android:fillColor="#0070EB" />
    <path
        android:pathData="M50.8 67.2 L53.1 69.5 L57.3 64.8"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
