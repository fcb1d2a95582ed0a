<resources>
    <string name="app_name">Solewright</string>
</resources>
