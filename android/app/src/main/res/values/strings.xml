<resources>
    <string name="app_name">Fieldloom</string>
</resources>
