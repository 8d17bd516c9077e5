<resources>
    <color name="window_background">#0B0F17</color>
</resources>
