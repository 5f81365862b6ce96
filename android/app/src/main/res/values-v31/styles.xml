<resources>

    <!-- From Android 12 the system draws the launch screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/cake</item>
        <item name="android:windowSplashScreenBackground">@color/orange</item>
    </style>

</resources>
