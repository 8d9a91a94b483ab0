<resources>
  <color name="accent">#7FD0A0</color>
  <color name="background">#17110D</color>
  <color name="splashscreen_background">#17110D</color>
</resources>