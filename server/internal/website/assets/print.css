:root {
  color-scheme: light;
}

body,
body * {
  background: none !important;
  box-shadow: none !important;
  color: #000 !important;
  text-shadow: none !important;
}

main,
.faceplate {
  display: block;
}

nav,
button,
.scale,
.site-footer,
.faceplate::before,
.faceplate::after {
  display: none !important;
}
