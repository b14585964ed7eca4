<resources>
    <string name="app_name">SupplyChainTracking</string>
</resources>
