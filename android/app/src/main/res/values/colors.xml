<resources>
    <color name="paper">#FFFFFF</color>
    <color name="ink">#000000</color>
</resources>
