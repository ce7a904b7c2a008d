<resources>
    <color name="accent">#046B4E</color>
    <color name="text">#0F172A</color>
    <color name="window_background">#F4F6F9</color>
</resources>
