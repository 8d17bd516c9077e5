<resources>
    <string name="app_name">Lanyard</string>
</resources>
