<resources>
    <color name="bootsplash_background">#4147da</color>
</resources>
