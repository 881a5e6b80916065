{{define "title"}}Editions of the Daily Brief{{end}}

{{define "metadata"}}
  <meta name="description" content="The main stories of each of the last 30 days. Generated with AI help.">
{{end}}

{{define "content"}}
  <div class="receiver">
    <header class="dial">
      <p class="dial-status"><span class="indicator">Daily Brief</span> {{template "ai-note"}}</p>
      <h1>Editions</h1>
      <p>Each one stays online for 30 days.</p>
      <div class="scale" aria-hidden="true"></div>
    </header>
  </div>
  <div class="panel">{{template "edition-rows" .Content}}</div>
{{end}}
