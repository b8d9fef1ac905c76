<resources>
    <style name="Theme.Nightpin" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
    </style>

    <style name="Theme.Nightpin.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
