<!--
    allowBackup="false" turns off cloud backup, but from Android 12 not the transfer to a new phone.
    That transfer takes the AsyncStorage database only: downloads can be fetched again, and the
    session token is encrypted with a key that cannot leave the device.
-->
<data-extraction-rules>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
