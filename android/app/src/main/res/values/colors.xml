<resources>
    <color name="window_background">#FBFAF6</color>
</resources>
