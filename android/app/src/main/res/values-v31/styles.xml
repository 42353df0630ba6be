<resources>

    <!-- The system splash screen would show the green and ochre launcher icon at night. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@android:color/transparent</item>
        <item name="android:windowSplashScreenBackground">@android:color/black</item>
    </style>

</resources>
