<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's list, which leaves out the directory that holds the export. -->
<paths>
    <files-path name="documents" path="." />
</paths>
