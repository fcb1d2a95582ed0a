<resources>
    <color name="action">#0E7490</color>
    <color name="page">#ECFEFF</color>
</resources>
