<resources>
    <string name="app_name" translatable="false">Arzi</string>
</resources>
