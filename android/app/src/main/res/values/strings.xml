<resources>
    <string name="app_name">Supply Chain Tracking</string>
</resources>
