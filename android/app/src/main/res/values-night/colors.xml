<resources>
    <color name="window_background">#0B1426</color>
</resources>
