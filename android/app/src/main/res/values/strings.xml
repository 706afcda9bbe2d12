<resources>
    <string name="app_name">Flagside</string>
</resources>
