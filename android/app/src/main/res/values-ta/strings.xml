<resources>
  <string name="app_name">பொன்துளி</string>
  <string name="notification_channel_name">நினைவூட்டல்கள், கடைச் செய்திகள்</string>
</resources>
