{{define "title"}}Sign in{{end}}

{{define "content"}}{{with .Content}}
  <div class="receiver">
    <header class="dial">
      <p class="indicator">Account</p>
      <h1>Sign in</h1>
      <p>See the shows you follow, or delete your account. The brief needs no sign-in.</p>
      <div class="scale" aria-hidden="true"></div>
    </header>
  </div>
  <div class="panel">
    <form class="prompt" method="post" action="/sign-in">
      <h2>Same account as the app</h2>
      <p>No password needed. We’ll email you a link.</p>
      <div class="field">
        <label for="email">Email address</label>
        <input id="email" name="email" type="email" value="{{.Email}}" placeholder="name@example.com" autocomplete="email" autocapitalize="none" spellcheck="false" maxlength="254" required {{if .Error}}aria-invalid="true" aria-describedby="field-error" autofocus{{end}}>
        {{template "field-error" .Error}}
      </div>
      <button class="button" type="submit">Email me a link</button>
      <p class="fine-print">Signed up with Apple or Google? Enter the address that the app shows under Account. A new address starts a new account, under our <a href="/privacy">privacy policy</a>.</p>
    </form>
  </div>
{{end}}{{end}}
