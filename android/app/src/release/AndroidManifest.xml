<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Keeps the manifest of a dependency from adding network access. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
