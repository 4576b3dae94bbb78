<!-- Overrides the FileProvider paths of react-native-share, whose default excludes the app's files directory. -->
<paths>
    <files-path name="exports" path="exports/" />
</paths>
