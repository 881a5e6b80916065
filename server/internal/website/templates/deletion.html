{{define "title"}}Delete account{{end}}

{{define "content"}}{{with .Content}}
  <div class="receiver">
    <header class="dial">
      <p class="indicator">Account</p>
      <h1>Delete account</h1>
      <div class="scale" aria-hidden="true"></div>
    </header>
  </div>
  <div class="panel">
    <form class="prompt" method="post" action="/my-account/delete">
      <h2>Erase the account of <bdi class="address">{{.Account.Email}}</bdi></h2>
      <p>This permanently erases your account, with its presets, shows and listening progress, and removes downloads from your devices. It can’t be undone.</p>
      <input type="hidden" name="accountId" value="{{.Account.ID}}">
      <div class="field">
        <label for="confirmation">Type “DELETE” to confirm</label>
        <input id="confirmation" name="confirmation" value="{{.Confirmation}}" autocomplete="off" autocapitalize="characters" spellcheck="false" required {{if .Error}}aria-invalid="true" aria-describedby="field-error" autofocus{{end}}>
        {{template "field-error" .Error}}
      </div>
      <button class="button is-destructive" type="submit">Delete my account</button>
      <a class="text-action" href="/my-account">Keep my account</a>
      <p class="fine-print">If you use Google in the app with an address that isn’t Gmail or Google Workspace, that is a separate account. Delete it in the app.</p>
    </form>
  </div>
{{end}}{{end}}
