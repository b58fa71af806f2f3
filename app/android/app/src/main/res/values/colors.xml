<resources>
    <color name="brand">#2563eb</color>
    <color name="page">#0a0a0f</color>
</resources>
