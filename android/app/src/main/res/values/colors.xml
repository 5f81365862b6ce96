<resources>
    <color name="orange">#FFB048</color>
    <color name="link">#9A4F00</color>
</resources>
