<resources>
    <style name="Theme.Nightpin.Launch">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/logo</item>
        <item name="android:windowSplashScreenBackground">@color/accent</item>
    </style>
</resources>
