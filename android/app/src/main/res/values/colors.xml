<!-- These values equal the tokens of the same name in src/theme/tokens.ts. -->
<resources>
    <color name="background">#F7F3EA</color>
    <color name="primary">#14573A</color>
</resources>
