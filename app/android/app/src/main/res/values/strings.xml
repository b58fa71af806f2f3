<resources>
    <string name="app_name">SchoolHR</string>
</resources>
