<resources>
  <string name="app_name">Ponthuli</string>
</resources>