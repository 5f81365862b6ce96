<resources>
    <string name="app_name">Cake Costing</string>
</resources>
