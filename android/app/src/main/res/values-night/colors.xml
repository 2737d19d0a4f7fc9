<resources>
    <color name="window_background">#0A0A1F</color>
</resources>
