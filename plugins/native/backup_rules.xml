<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Only what is listed goes: the records and the small settings. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="database" path="." />
</full-backup-content>
