<resources>
    <string name="app_name">RVCampingOrganizer</string>
</resources>
