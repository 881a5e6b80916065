{{define "title"}}{{if .Content.IsRequestedHere}}Finish signing in{{else}}Is this you?{{end}}{{end}}

{{define "content"}}
  <div class="receiver">
    <header class="dial">
      <p class="indicator">Sign-in</p>
      <h1>{{template "title" .}}</h1>
      <div class="scale" aria-hidden="true"></div>
    </header>
  </div>
  {{- with .Content}}
  <div class="panel">
    <form class="prompt" method="post" action="/sign-in/link">
      <span class="badge">{{template "icon" "person"}}</span>
      <h2>Sign in as <bdi class="address">{{.Email}}</bdi></h2>
      {{- if not .IsRequestedHere}}
      <p>This link wasn’t the last one requested in this browser. Continue only if that address is yours.</p>
      {{- end}}
      <input type="hidden" name="token" value="{{.Token}}">
      <button class="button" type="submit">Yes, sign me in</button>
      <a class="text-action" href="/">Cancel</a>
    </form>
  </div>
  {{- end}}
{{end}}
