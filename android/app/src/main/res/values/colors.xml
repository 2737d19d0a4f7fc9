<resources>
    <color name="brand_navy">#010062</color>
    <color name="window_background">#F2F2F5</color>
</resources>
