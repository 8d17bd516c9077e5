<resources>
    <color name="window_background">#F9FAFB</color>
    <color name="bootsplash_background">#047857</color>
</resources>
