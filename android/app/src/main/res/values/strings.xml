<resources>
    <string name="app_name">Calsift</string>
</resources>
