<resources>
    <color name="background">#0C1C24</color>
    <color name="primary">#6FD0D6</color>
</resources>
