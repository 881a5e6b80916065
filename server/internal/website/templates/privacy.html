{{define "title"}}Privacy policy{{end}}

{{define "metadata"}}
  <meta name="description" content="What the Kilocycle app and website send and keep, and how to delete it.">
{{end}}

{{define "content"}}
  <div class="receiver">
    <header class="dial">
      <p class="indicator">App and website</p>
      <h1>Privacy policy</h1>
      <p>No ads, no analytics, no tracking. An account is optional.</p>
      <div class="scale" aria-hidden="true"></div>
    </header>
    <nav class="contents" aria-labelledby="contents-heading">
      <h2 id="contents-heading">On this page</h2>
      <ol>
        <li><a href="#device"><b>1</b> <span>What stays on your device</span></a></li>
        <li><a href="#received"><b>2</b> <span>What we receive</span></a></li>
        <li><a href="#retention"><b>3</b> <span>How long we keep it</span></a></li>
        <li><a href="#others"><b>4</b> <span>What others receive</span></a></li>
        <li><a href="#cookies"><b>5</b> <span>Cookies</span></a></li>
        <li><a href="#deletion"><b>6</b> <span>Deleting your account</span></a></li>
      </ol>
    </nav>
  </div>

  <div class="panel prose">
    <section class="section" id="device">
      <h2>What stays on your device</h2>
      <p>The app reads your approximate location only for Near me, and works out distances on the device. It never sends your location to anyone.</p>
      <p>It also doesn’t send us your station searches, which stations you play, or your History and Up Next lists. A backup that you make of your iPhone or iPad can include the app’s lists.</p>
      <p>While the Airplane switch is on, the app makes no network requests at all.</p>
    </section>

    <section class="section" id="received">
      <h2>What we receive</h2>
      <dl>
        <dt>When you use podcasts or the brief</dt>
        <dd>Your podcast searches, the shows and episodes that the app looks up, including those you follow or play, any feed addresses you add, and requests for the brief. These requests don’t name your account.</dd>
        <dt>When you sign in</dt>
        <dd>Your email address. With Apple or Google, also the identifier that they give you for Kilocycle. Google’s sign-in token can include your name and picture, which we don’t keep.</dd>
        <dt>While you’re signed in</dt>
        <dd>Your presets, the stations you added yourself, the shows you follow, your download choices and your progress in episodes, so that your devices stay in sync.</dd>
        <dt>When the app hits an error</dt>
        <dd>A description of the error, its time, and the versions of the app and the operating system. It has no account or device identifier, and links, email addresses and coordinates are removed first.</dd>
        <dt>With every request</dt>
        <dd>Your IP address, as any server does. We use it to limit abuse. Kilocycle’s request log records the kind of request, but not who made it or what was looked up. When something fails, the error log can name an account by its random number.</dd>
      </dl>
    </section>

    <section class="section" id="retention">
      <h2>How long we keep it</h2>
      <table>
        <thead><tr><th scope="col">Data</th><th scope="col">Kept</th></tr></thead>
        <tbody>
          <tr><th scope="row">Your account and what it syncs, including a note of each item you removed</th><td>Until you delete the account</td></tr>
          <tr><th scope="row">A sign-in on a device or browser</th><td>Until you sign out, or up to 180 days unused</td></tr>
          <tr><th scope="row">The address that a sign-in link was sent to</th><td>About a day</td></tr>
          <tr><th scope="row">Abuse counters, under a hash of an IP or email address</th><td>About two hours at most</td></tr>
          <tr><th scope="row">Error reports</th><td>30 days</td></tr>
          <tr><th scope="row">A feed address you added, outside the public directory and with no record of who added it</th><td>Indefinitely</td></tr>
          <tr><th scope="row">The random number of a deleted account, so that its devices can clear themselves</th><td>Indefinitely</td></tr>
        </tbody>
      </table>
    </section>

    <section class="section" id="others">
      <h2>What others receive</h2>
      <dl>
        <dt>Broadcasters and podcast publishers</dt>
        <dd>The app loads audio, logos and artwork straight from them, so they see your IP address and what you play. They may carry their own ads, and their own policies apply.</dd>
        <dt>Apple and Google</dt>
        <dd>They know that you signed in to Kilocycle if you use their button. Voice commands go through your device’s assistant, under its own policy. The app gives the assistant, your car and the lock screen the names of the stations and shows that they need. A story without audio is read by your device’s speech engine.</dd>
        <dt>Our email provider</dt>
        <dd>It delivers your sign-in link, so it handles your address.</dd>
        {{- if .Content.HasExternalSearch}}
        <dt>A podcast directory</dt>
        <dd>Our server passes the words of a podcast search to an outside directory, without your IP address or account.</dd>
        {{- end}}
      </dl>
      <p>The AI that helps with the Daily Brief works from published news articles. It receives nothing about you.</p>
    </section>

    <section class="section" id="cookies">
      <h2>Cookies</h2>
      <p>Reading or playing the brief sets no cookie, and this website loads nothing from any other site. Signing in uses two cookies: one remembers your address and your request for a link for 15 minutes, and one keeps you signed in.</p>
    </section>

    <section class="section" id="deletion">
      <h2>Deleting your account</h2>
      <p>In the Kilocycle app, open Account and choose Delete account. Without the app, <a href="/my-account">sign in here</a> and do the same. One kind of account can be deleted only in the app: one made with Google for an address that isn’t Gmail or Google Workspace.</p>
      <p>Your email address, your sign-ins and everything you synced are erased at once. If you used Sign in with Apple, we ask Apple to disconnect it. Each device clears its copy and its downloads the next time the app connects.</p>
    </section>

    {{- if or .Config.OperatorName .Config.ContactEmail}}
    <section class="section">
      <h2>Who we are</h2>
      {{with .Config.OperatorName}}<p>Kilocycle is run by {{.}}.</p>{{end}}
      {{with .Config.ContactEmail}}<p>For questions or requests about your data, write to <a href="mailto:{{.}}">{{.}}</a>.</p>{{end}}
    </section>
    {{- end}}
  </div>
{{end}}
