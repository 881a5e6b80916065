{{define "title"}}{{.Title}}{{end}}

{{define "head"}}
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="Kilocycle">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.Subtitle}}">
{{end}}

{{define "content"}}
  <section class="dial">
    <p class="indicator">{{.Indicator}}</p>
    <h1 dir="auto">{{.Title}}</h1>
    <p dir="auto">{{.Subtitle}}</p>
    <div class="scale" aria-hidden="true"></div>
  </section>
  {{with .AppURL}}<div class="keys"><a class="key is-lit" href="{{.}}">Open in Kilocycle</a></div>{{end}}
  {{with .Note}}<p class="note">{{.}}</p>{{end}}
  {{if or .AppStoreURL .PlayStoreURL}}
  <nav class="keys" aria-label="Get the app">
    {{with .AppStoreURL}}<a class="key" href="{{.}}">App Store</a>{{end}}
    {{with .PlayStoreURL}}<a class="key" href="{{.}}">Google Play</a>{{end}}
  </nav>
  {{end}}
{{end}}
