<!-- The values of src/theme/tokens.ts. -->
<resources>
    <color name="app_background">#f4f6f8</color>
    <color name="app_primary">#008080</color>
    <color name="ic_launcher_background">#e0f2f7</color>
</resources>
