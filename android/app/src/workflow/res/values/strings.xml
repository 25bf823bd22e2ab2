<resources>
    <string name="app_name" translatable="false">Arzi Desk</string>
</resources>
