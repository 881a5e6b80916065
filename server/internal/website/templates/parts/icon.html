{{/* The argument is the icon's name. */}}
{{define "icon" -}}
<svg class="icon icon-{{.}}" viewBox="0 0 24 24" aria-hidden="true">
  {{- if eq . "play"}}<path class="is-filled" d="M8 5v14l11-7z"/>
  {{- else if eq . "pause"}}<path class="is-filled" d="M6 5h4v14H6zM14 5h4v14h-4z"/>
  {{- else if eq . "previous"}}<path class="is-filled" d="M6 6h2v12H6zM18 6v12l-8.5-6z"/>
  {{- else if eq . "next"}}<path class="is-filled" d="M16 6h2v12h-2zM6 6v12l8.5-6z"/>
  {{- else if eq . "sparkles"}}<path class="is-filled" d="m9 4 2.5 5.5L17 12l-5.5 2.5L9 20l-2.5-5.5L1 12l5.5-2.5zM19 1l1.25 2.75L23 5l-2.75 1.25L19 9l-1.25-2.75L15 5l2.75-1.25zM19 15l1.25 2.75L23 19l-2.75 1.25L19 23l-1.25-2.75L15 19l2.75-1.25z"/>
  {{- else if eq . "chevron"}}<path d="m9 6 6 6-6 6"/>
  {{- else if eq . "external"}}<path d="M7 17 17 7M8 7h9v9"/>
  {{- else if eq . "check"}}<path d="m5 12.5 4.5 4.5L19 7.5"/>
  {{- else if eq . "clock"}}<circle cx="12" cy="12" r="9"/><path d="M12 7v5l3.5 2"/>
  {{- else if eq . "mail"}}<rect x="3" y="5" width="18" height="14" rx="2"/><path d="m3.5 7 8.5 6 8.5-6"/>
  {{- else if eq . "lock"}}<rect x="5" y="10" width="14" height="11" rx="2"/><path d="M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2"/>
  {{- else if eq . "person"}}<circle cx="12" cy="8" r="4"/><path d="M4.5 20c.5-4 3.5-5.5 7.5-5.5s7 1.5 7.5 5.5"/>
  {{- else if eq . "trash"}}<path d="M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5"/>
  {{- else if eq . "newspaper"}}<rect x="3" y="4" width="18" height="16" rx="2"/><path d="M7 8h4v4H7zM15 8h2M15 12h2M7 16h10"/>
  {{- else if eq . "microphone"}}<rect x="9" y="3" width="6" height="11" rx="3"/><path d="M5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21"/>
  {{- end -}}
</svg>
{{- end}}
