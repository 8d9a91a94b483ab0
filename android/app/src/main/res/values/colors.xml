<resources>
  <color name="splashscreen_background">#F5F2EC</color>
  <color name="iconBackground">#2A1A12</color>
  <color name="colorPrimary">#1D5B3E</color>
  <color name="accent">#1D5B3E</color>
  <color name="background">#F5F2EC</color>
</resources>