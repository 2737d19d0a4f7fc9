<resources>
    <string name="app_name">Quarterbell</string>
    <string name="widget_name">Coming up</string>
    <string name="widget_description">The next earnings and ex-dividend dates of your favorites.</string>
</resources>
