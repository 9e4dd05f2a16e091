<resources>
    <color name="primary">#5ED4D4</color>
</resources>
