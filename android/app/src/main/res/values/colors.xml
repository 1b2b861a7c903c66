<!-- The same values as src/constants/colors.js. -->
<resources>
  <color name="teal">#143F45</color>
  <color name="screen_background">#F8F9FB</color>
</resources>
