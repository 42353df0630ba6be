<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Without this permission the system refuses every network socket, also a library's. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
