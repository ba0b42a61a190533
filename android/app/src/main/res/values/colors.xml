<resources>
    <color name="accent">#0068D9</color>
    <color name="background">#F2F2F6</color>
    <color name="ic_launcher_background">#0070EB</color>
</resources>
