<resources>
    <color name="accent">#0066D6</color>
    <color name="page">#FFFFFF</color>
</resources>
