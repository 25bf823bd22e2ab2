<resources>
    <color name="control_accent">@color/amber</color>
    <color name="window_background">@color/navy</color>
</resources>
