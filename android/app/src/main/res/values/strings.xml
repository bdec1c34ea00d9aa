<resources>
    <string name="app_name">Tsela</string>
</resources>
