<resources>
    <string name="app_name">Quarterbell</string>
</resources>
