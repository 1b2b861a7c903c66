<resources>
  <string name="app_name">Ponthuli</string>
  <string name="notification_channel_name">Reminders and shop messages</string>
</resources>
