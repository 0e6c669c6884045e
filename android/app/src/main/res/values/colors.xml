<resources>
    <color name="accent">#DDF55B</color>
    <color name="background">#F4F6F0</color>
    <color name="link">#1C5A44</color>
</resources>
