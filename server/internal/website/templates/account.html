{{define "title"}}Your account{{end}}

{{define "content"}}{{with .Content}}
  <div class="receiver">
    <header class="dial">
      <p class="indicator">Signed in</p>
      <h1 class="account-address"><bdi>{{.Account.Email}}</bdi></h1>
      <p>Listening since {{.Account.CreatedAt.UTC.Format "January 2006"}}</p>
      <ul class="counters">
        <li><b>{{.PresetCount}}</b> {{if eq .PresetCount 1}}Preset{{else}}Presets{{end}}</li>
        <li><b>{{.Follows.TotalCount}}</b> {{if eq .Follows.TotalCount 1}}Show{{else}}Shows{{end}}</li>
      </ul>
    </header>
    <form class="keys" method="post" action="/sign-out"><button class="key" type="submit">Sign out</button></form>
  </div>

  <div class="panel">
    {{- with .Follows}}
    {{- if .Shows}}
    <section aria-labelledby="follows-heading">
      <div class="list-header"><h2 id="follows-heading">Shows you follow</h2></div>
      <ul class="rows">
        {{- range .Shows}}
        <li class="row">
          <span class="plate plate-color-{{.PlateColorIndex}}" aria-hidden="true">{{.Initials}}</span>
          <div class="row-text">
            <h3 class="row-title" dir="auto">{{or .Title "This show is no longer available"}}</h3>
            {{with .Publisher}}<span class="row-detail" dir="auto">{{.}}</span>{{end}}
            {{- with .LatestEpisode}}
            <a class="latest-episode" href="/episode/{{.ID}}"><span class="overline">Latest</span> <bdi>{{.Title}}</bdi></a>
            {{- end}}
          </div>
        </li>
        {{- end}}
      </ul>
      {{- if or .PreviousPageNumber .NextPageNumber}}
      <nav class="pagination" aria-label="Pages of shows">
        {{with .PreviousPageNumber}}<a class="button is-secondary" href="?page={{.}}" rel="prev">Previous</a>{{end}}
        {{with .NextPageNumber}}<a class="button is-secondary" href="?page={{.}}" rel="next">Next</a>{{end}}
      </nav>
      {{- end}}
    </section>
    {{- else}}
    <div class="prompt">
      <span class="badge">{{template "icon" "microphone"}}</span>
      <h2>No shows yet</h2>
      <p>Follow a show in the app to see its latest episode here.</p>
      <p class="fine-print">Expected to see shows? Check that the app is signed in with this address. A Google sign-in joins this account only for Gmail and Google Workspace.</p>
    </div>
    {{- end}}
    {{- end}}

    <a class="row deletion-row" href="/my-account/delete">
      {{template "icon" "trash"}}
      <span class="row-text"><span class="row-title">Delete account</span> <span class="row-detail">Erases your data everywhere</span></span>
      {{template "icon" "chevron"}}
    </a>
  </div>
{{end}}{{end}}
