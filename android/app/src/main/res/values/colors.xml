<resources>
    <color name="amber">#FFB800</color>
    <color name="navy">#0F172A</color>
    <color name="control_accent">#B45309</color>
    <color name="window_background">#FFFFFF</color>
</resources>
