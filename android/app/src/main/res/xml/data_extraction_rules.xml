<?xml version="1.0" encoding="utf-8"?>
<!-- There is no device-transfer section: direct transfer to a new phone, which the user starts, stays on. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
</data-extraction-rules>
