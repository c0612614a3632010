<resources>
    <string name="app_name">Saanjh</string>
</resources>
