<resources>
    <string name="app_name">Runback</string>
</resources>
