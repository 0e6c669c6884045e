<resources>
    <string name="app_name">Chalkpoint</string>
</resources>
