<resources>
    <!-- System dialogs follow the device's dark mode. The app's own dark mode is a setting. -->
    <color name="link">#C9E84B</color>
</resources>
