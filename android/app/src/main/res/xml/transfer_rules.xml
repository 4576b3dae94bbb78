<!-- Nothing goes to the cloud, since allowBackup is off. A move to a new phone takes the library, and no recording or original photo. -->
<data-extraction-rules>
    <device-transfer>
        <include domain="file" path="songs" />
        <include domain="file" path="library.sqlite" />
        <include domain="file" path="library.sqlite-wal" />
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
