<!doctype html>
{{- /* Mail clients need tables and inline styles. The mail loads no image or font. */}}
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="only light">
  <title>Sign in to Kilocycle</title>
</head>
<body style="margin:0; background-color:#16120e;">
  <div style="display:none;">Your link works once and expires in {{.LifetimeMin}} minutes.</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#16120e">
    <tr>
      <td align="center" style="padding:32px 12px; font-family:Barlow,'Helvetica Neue',Helvetica,Arial,sans-serif;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px; table-layout:fixed;">
          <tr>
            <td width="10" bgcolor="#4a2b15" style="border-radius:10px 0 0 10px;"></td>
            <td bgcolor="#dcd5c3" style="padding:26px 20px; background-image:linear-gradient(90deg,#b3ab98,#dcd5c3 22%,#efe9da 42%,#cfc7b4 68%,#b5ad9a);">
              <p style="margin:0; color:#26211a; font-size:22px; font-weight:600; letter-spacing:7px;">KILOCYCLE</p>
              <p style="margin:4px 0 20px; color:#3d362b; font-size:11px; font-weight:600; letter-spacing:3px;">WORLD RECEIVER</p>
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;">
                <tr>
                  <td align="center" bgcolor="#1c1107" style="padding:32px 20px 36px; border:3px solid #a59d89; border-radius:14px; background-image:linear-gradient(#0c0805,#1c1107 50%,#5e2f08);">
                    <h1 style="margin:0; color:#ffd89a; font-size:26px; font-weight:600;">Sign in to Kilocycle</h1>
                    <p style="margin:8px 0 26px; color:#e8a546; font-size:16px; line-height:22px; overflow-wrap:break-word;">as {{.Email}}</p>
                    <a href="{{.Link}}" style="display:inline-block; padding:15px 48px; border-radius:26px; background-color:#ffb648; color:#26211a; font-size:17px; font-weight:700; text-decoration:none;">Sign in</a>
                  </td>
                </tr>
              </table>
              <p style="margin:20px 0 0; color:#26211a; font-size:15px; line-height:22px;">Open the link on the device where you want to sign in. It works once and expires in {{.LifetimeMin}} minutes.</p>
            </td>
            <td width="10" bgcolor="#4a2b15" style="border-radius:0 10px 10px 0;"></td>
          </tr>
        </table>
        <p style="max-width:440px; margin:20px 0 0; color:#a99c86; font-size:13px; line-height:19px;">If you didn't ask for this email, you can ignore it. Nobody can sign in without the link.</p>
        <p style="max-width:440px; margin:12px 0 0; color:#a99c86; font-size:13px; line-height:19px;">If the button does nothing, copy this address:<br><a href="{{.Link}}" style="color:#e8a546; word-break:break-all;">{{.Link}}</a></p>
      </td>
    </tr>
  </table>
</body>
</html>
