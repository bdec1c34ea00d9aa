<resources>
    <color name="app_background">#111b21</color>
    <color name="app_primary">#4fd1c5</color>
</resources>
