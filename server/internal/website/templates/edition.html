{{define "title"}}Daily Brief, {{.Content.Date.Format "2 January 2006"}}{{end}}

{{define "metadata"}}
  <link rel="stylesheet" href="/assets/edition.css">
  {{- with .Content}}
  <link rel="canonical" href="{{.CanonicalURL}}">
  <meta name="description" content="{{template "description" .}}">
  <meta property="og:site_name" content="Kilocycle">
  <meta property="og:title" content="{{template "title" $}}">
  <meta property="og:description" content="{{template "description" .}}">
  {{- if .HasAudio}}
  <link rel="stylesheet" href="/assets/player.css">
  <script type="module" src="/assets/player.js"></script>
  {{- end}}
  {{- end}}
{{end}}

{{define "description"}}{{(index .Stories 0).Headline}}, and the day’s other main stories. Generated with AI help.{{end}}

{{define "play-icons"}}{{template "icon" "play"}}{{template "icon" "pause"}}{{end}}

{{define "content"}}{{with .Content}}
  <div class="receiver">
    <header class="dial edition-dial">
      <p class="dial-status"><span class="indicator">Daily Brief</span> {{template "ai-note"}}</p>
      <h1><small>{{.Date.Weekday}}</small> {{.Date.Format "2 January"}}</h1>
      <p>{{template "edition-length" .}}{{if not .HasAudio}} · Text only{{end}}</p>
      <nav class="story-scale" aria-label="Stories by number">
        {{range .Stories}}<a href="#story-{{.Order}}" aria-label="Story {{.Order}}">{{.Order}}</a>{{end}}
      </nav>
    </header>
    {{- if .HasAudio}}
    <div class="transport">
      <button class="knob" type="button" data-action="previous" aria-label="Previous story" disabled>{{template "icon" "previous"}}</button>
      <button class="button" type="button" data-action="toggle-all">{{template "play-icons"}} <span data-field="toggle-label">Play all</span></button>
      <button class="knob" type="button" data-action="next" aria-label="Next story" disabled>{{template "icon" "next"}}</button>
    </div>
    {{- end}}
    <nav class="contents" aria-labelledby="contents-heading">
      <h2 id="contents-heading">In this edition</h2>
      <ol>
        {{- range .Stories}}
        <li><a href="#story-{{.Order}}"><b>{{.Order}}</b> <span dir="auto">{{.Headline}}</span></a></li>
        {{- end}}
      </ol>
    </nav>
  </div>

  <div class="panel">
    {{- with .PendingDate}}
    <p class="notice">{{template "icon" "clock"}} The brief for {{.Format "2 January"}} isn’t out yet. This is the latest edition.</p>
    {{- end}}
    {{- with .NewerDate}}
    <p class="notice">{{template "icon" "clock"}} <span>This is an earlier edition. <a href="/editions/{{.Format "2006-01-02"}}">Next: {{.Format "Monday 2 January"}}</a></span></p>
    {{- end}}

    {{- range .Stories}}
    <article class="story" id="story-{{.Order}}" aria-labelledby="headline-{{.Order}}" {{with .GetAudioPath}}data-audio-path="{{.}}"{{end}} data-order="{{.Order}}" data-duration-sec="{{.DurationSec}}">
      <p class="overline"><b class="story-number">{{.Order}}</b> <bdi>{{.SourceName}}</bdi></p>
      <h2 id="headline-{{.Order}}" dir="auto">{{.Headline}}</h2>
      {{- if .HasAudio}}
      <div class="story-controls">
        <button class="story-toggle" type="button" aria-label="Play story {{.Order}}"><span class="ring">{{template "play-icons"}}</span> <span data-field="time">Listen · {{.DurationText}}</span></button>
        <input class="scrubber" type="range" min="0" max="{{.DurationSec}}" value="0" aria-label="Position in story {{.Order}}">
      </div>
      <p class="field-error" data-field="error" role="alert" hidden>This story couldn’t be played. Check your connection and try again.</p>
      <noscript><audio controls preload="none" src="{{.GetAudioPath}}"></audio></noscript>
      {{- else if $.Content.HasAudio}}
      <p class="story-note">Text only here. The app reads this story aloud.</p>
      {{- end}}
      {{- range .Paragraphs}}
      <p class="story-text" dir="auto">{{.}}</p>
      {{- end}}
      <a class="source-link" href="{{.SourceURL}}" rel="external"><span>Read the original at <bdi>{{.SourceName}}</bdi></span> {{template "icon" "external"}}</a>
    </article>
    {{- end}}

    <section class="section colophon">
      <h2 class="overline">About this brief</h2>
      <p>Each story is shortened from the article that it credits, and may be written and voiced by AI. No editor checks it, so it can contain mistakes. For anything that matters, read the original.</p>
      <p>Published <time datetime="{{.GeneratedAt.Format "2006-01-02T15:04Z"}}">{{.GeneratedAt.Format "2 January 2006 at 15:04"}} UTC</time>.</p>
    </section>

    {{- with .EarlierEditions}}
    <section class="earlier-editions" aria-labelledby="earlier-heading">
      <div class="list-header">
        <h2 id="earlier-heading">Earlier editions</h2>
        <a href="/editions">See all</a>
      </div>
      {{template "edition-rows" .}}
    </section>
    {{- end}}
  </div>

  {{- if .HasAudio}}
  <aside class="mini-player" aria-label="Now playing" hidden>
    <a class="dial" href="#story-1" data-field="current-link">
      <span class="row-title" dir="auto" data-field="current-headline"></span>
      {{template "ai-note"}}
    </a>
    <button class="knob" type="button" data-action="toggle-current" aria-label="Pause">{{template "play-icons"}}</button>
  </aside>
  {{- end}}
{{end}}{{end}}
