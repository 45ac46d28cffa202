<resources>
    <color name="brand">#0B2F4A</color>
    <color name="action">#0A6A7C</color>
</resources>
