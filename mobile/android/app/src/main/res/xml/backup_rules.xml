<!-- Android 7 and 8 have no end-to-end encrypted backup, so nothing is backed up. -->
<full-backup-content>
    <exclude domain="database" path="." />
    <exclude domain="external" path="." />
    <exclude domain="file" path="." />
    <exclude domain="root" path="." />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
