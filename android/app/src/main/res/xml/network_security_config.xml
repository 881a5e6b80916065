<!--
    Many stations and podcasts are served over http only. checkReleaseSettings in build.gradle
    keeps the app's own API on https.
-->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
