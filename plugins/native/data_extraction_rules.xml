<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only what is listed goes: the records and the small settings. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="SQLite" />
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
