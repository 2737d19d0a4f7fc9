<resources>
    <string name="app_name">Quarterbell Dev</string>
</resources>
