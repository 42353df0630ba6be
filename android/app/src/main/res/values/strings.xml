<resources>
    <string name="app_name">RV Camping Organizer</string>
    <!-- The full name is truncated under a launcher icon. -->
    <string name="launcher_name">RV Camping</string>
</resources>
