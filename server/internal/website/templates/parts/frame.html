{{define "head"}}
  <link rel="stylesheet" href="/assets/layout.css">
  <link rel="stylesheet" href="/assets/panel.css">
  <link rel="stylesheet" href="/assets/lists.css">
  <link rel="stylesheet" href="/assets/print.css" media="print">
  {{- block "metadata" .}}
  <meta name="robots" content="noindex">
  {{- end}}
{{end}}

{{define "navigation"}}
  <nav class="keys site-keys" aria-label="Site">
    <a class="key" href="/" {{if eq .Section "brief"}}aria-current="true"{{end}}>Brief</a>
    <a class="key" href="/editions" {{if eq .Section "editions"}}aria-current="true"{{end}}>Editions</a>
    {{- if .HasSessionCookie}}
    <a class="key" href="/my-account" {{if eq .Section "account"}}aria-current="true"{{end}}>Account</a>
    {{- else}}
    <a class="key" href="/sign-in" {{if eq .Section "account"}}aria-current="true"{{end}}>Sign in</a>
    {{- end}}
  </nav>
{{end}}

{{define "footer"}}
  <footer class="site-footer">
    <p>No ads, no tracking.</p>
    <nav aria-label="More">
      {{with .Config.Links.AppStoreURL}}<a href="{{.}}">App Store</a>{{end}}
      {{with .Config.Links.PlayStoreURL}}<a href="{{.}}">Google Play</a>{{end}}
      <a href="/privacy">Privacy</a>
    </nav>
  </footer>
{{end}}

{{define "ai-note"}}<span class="ai-note">{{template "icon" "sparkles"}} Generated with AI help</span>{{end}}

{{/* The argument is an editionView. */}}
{{define "edition-length"}}{{len .Stories}} stories · {{.DurationMin}} min{{end}}

{{/* The argument is a list of editionView. */}}
{{define "edition-rows"}}
  <ol class="rows">
    {{- range .}}
    <li>
      <a class="row edition-row" href="{{.Path}}">
        <time class="date-tile" datetime="{{.Date.Format "2006-01-02"}}"><b>{{.Date.Day}}</b> {{.Date.Format "Jan"}}</time>
        <span class="row-text">
          <span class="overline">{{.Date.Weekday}} · {{template "edition-length" .}}</span>
          {{- range $index, $story := .Stories}}
          {{- if eq $index 0}}
          <span class="row-title" dir="auto">{{.Headline}}</span>
          {{- else if lt $index 3}}
          <span class="row-detail" dir="auto">{{.Headline}}</span>
          {{- end}}
          {{- end}}
        </span>
        {{template "icon" "chevron"}}
      </a>
    </li>
    {{- end}}
  </ol>
{{end}}

{{/* The argument is the error text of the page's only field, or "". */}}
{{define "field-error"}}{{with .}}<p class="field-error" id="field-error" role="alert">{{.}}</p>{{end}}{{end}}
