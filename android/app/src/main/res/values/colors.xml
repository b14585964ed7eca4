<resources>
    <color name="navy">#233E55</color>
</resources>
