<resources>
    <string name="app_name">CakeOrderCosting</string>
</resources>
