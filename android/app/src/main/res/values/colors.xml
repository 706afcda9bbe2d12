<resources>
    <color name="background">#FBF6EC</color>
    <color name="primary">#0B5C6B</color>
    <color name="bootsplash_background">#0a4a5e</color>
</resources>
