<resources>
    <string name="app_name">飞手册</string>
</resources>
