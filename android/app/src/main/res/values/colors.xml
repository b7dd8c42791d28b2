<resources>
    <color name="brand">#F2522E</color>
    <color name="accent">#D63F1C</color>
    <color name="background">#F4F5F7</color>
</resources>
