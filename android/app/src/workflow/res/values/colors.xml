<resources>
    <color name="icon_background">@color/navy</color>
    <color name="icon_foreground">@color/amber</color>
</resources>
