<resources>
    <color name="accent">#34D399</color>
    <color name="text">#F8FAFC</color>
    <color name="window_background">#0B1220</color>
</resources>
