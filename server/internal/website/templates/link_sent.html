{{define "title"}}Check your email{{end}}

{{define "content"}}{{with .Content}}
  <div class="receiver">
    <header class="dial">
      <p class="indicator">Sign-in</p>
      <h1>Check your email</h1>
      <div class="scale" aria-hidden="true"></div>
    </header>
  </div>
  <div class="panel">
    <form class="prompt" method="post" action="/sign-in">
      <span class="badge">{{template "icon" "mail"}}</span>
      <h2>{{if .IsRepeated}}New link{{else}}Link{{end}} sent to <bdi class="address">{{.Email}}</bdi></h2>
      <p>Open it in this browser. It works once, for 15 minutes. If it doesn’t arrive, look in your spam folder.</p>
      <input type="hidden" name="email" value="{{.Email}}">
      <button class="button is-secondary" type="submit">Send a new link</button>
      <a class="text-action" href="/sign-in">Use another address</a>
    </form>
  </div>
{{end}}{{end}}
