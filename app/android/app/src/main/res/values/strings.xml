<resources>
    <string name="app_name">School HR</string>
</resources>
