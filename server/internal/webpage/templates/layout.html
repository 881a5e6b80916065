<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#dcd5c3">
  <title>{{template "title" .}} · Kilocycle</title>
  <link rel="icon" href="/static/icon.svg" type="image/svg+xml">
  <link rel="stylesheet" href="/static/fonts.css">
  <link rel="stylesheet" href="/static/receiver.css">
  {{- block "head" .}}{{end}}
</head>
<body>
  <div class="faceplate">
    <header class="masthead">
      <a class="wordmark" href="/">Kilocycle <small>World receiver</small></a>
      {{- block "navigation" .}}{{end}}
    </header>
    <main>{{template "content" .}}</main>
    {{- block "footer" .}}{{end}}
  </div>
</body>
</html>
