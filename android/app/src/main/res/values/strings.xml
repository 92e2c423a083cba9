<resources>
    <string name="app_name">Boothnote</string>
</resources>
