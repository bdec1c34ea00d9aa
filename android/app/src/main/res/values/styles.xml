<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the text cursor, selection handles and picker dialogs. -->
        <item name="colorAccent">@color/app_primary</item>
        <!-- Fields draw their own border, and AppCompat's default drawable can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- Visible from launch until the first screen covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
    </style>

</resources>
