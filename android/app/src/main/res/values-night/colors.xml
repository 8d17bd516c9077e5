<resources>
    <color name="window_background">#0B0F14</color>
</resources>
