<resources>
    <string name="app_name">Kilocycle</string>
</resources>
