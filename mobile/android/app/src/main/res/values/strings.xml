<resources>
    <string name="app_name">Hoverbook</string>
</resources>
