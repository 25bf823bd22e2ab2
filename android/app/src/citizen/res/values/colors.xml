<resources>
    <color name="icon_background">@color/amber</color>
    <color name="icon_foreground">@color/navy</color>
</resources>
