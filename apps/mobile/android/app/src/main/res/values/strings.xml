<resources>
    <string name="app_name">Nightpin</string>
</resources>
