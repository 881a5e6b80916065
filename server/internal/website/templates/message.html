{{define "title"}}{{.Content.Title}}{{end}}

{{define "content"}}{{with .Content}}
  <div class="receiver">
    <header class="dial">
      <p class="indicator">{{.Indicator}}</p>
      <h1>{{.Title}}</h1>
      <div class="scale" aria-hidden="true"></div>
    </header>
  </div>
  <div class="panel">
    <div class="prompt">
      <span class="badge">{{template "icon" .Icon}}</span>
      <h2>{{.Heading}}</h2>
      <p>{{.Text}}</p>
      <a class="button" href="{{.ActionPath}}">{{.ActionLabel}}</a>
    </div>
  </div>
{{end}}{{end}}
