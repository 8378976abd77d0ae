<resources>
    <string name="app_name">Haulyard</string>
</resources>
