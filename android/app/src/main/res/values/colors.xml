<resources>
    <color name="amber">#FFB648</color>
    <color name="glass">#0C0805</color>
</resources>
