<resources>
    <string name="app_name">Table Billing</string>
</resources>
