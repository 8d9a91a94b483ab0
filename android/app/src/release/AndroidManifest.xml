<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Debug builds need it to reach Metro. "remove" also drops the libraries' declarations. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
