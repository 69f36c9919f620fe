<resources>
    <string name="app_name" translatable="false">Farol</string>
</resources>
