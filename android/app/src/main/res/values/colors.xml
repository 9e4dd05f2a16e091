<resources>
    <color name="brand">#0B7575</color>
    <color name="primary">#0B7575</color>
</resources>
