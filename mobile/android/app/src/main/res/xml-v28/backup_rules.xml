<!-- Android 9 to 11. Keep in step with xml/data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." requireFlags="clientSideEncryption" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
