<resources>
    <color name="action">#5BC4D4</color>
</resources>
