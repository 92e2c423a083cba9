<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Boothnote dev inbox</title>
<link rel="icon" href="data:,">
<style>
  * { box-sizing: border-box; }
  body { display: flex; height: 100vh; margin: 0; color: #12152b; font: 14px/20px Inter, system-ui, sans-serif; }
  a { color: #3a3fcb; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 20px; line-height: 26px; }
  h2 { font-size: 15px; }
  p, small { color: #565d76; font-size: 14px; }
  nav { flex: 0 0 320px; overflow: auto; border-right: 1px solid #e1e4ed; }
  nav header { padding: 20px; }
  nav > a { display: block; padding: 12px 20px; border-top: 1px solid #e1e4ed; color: inherit; text-decoration: none; }
  nav > a:hover { background: #f4f5f9; }
  nav > a[aria-current] { background: #edeefe; }
  nav b, nav small { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  main { display: flex; flex: 1; flex-direction: column; min-width: 0; }
  main header { padding: 16px 24px; border-bottom: 1px solid #e1e4ed; background: #f4f5f9; overflow-wrap: anywhere; }
  main > p { margin: auto; padding: 24px; text-align: center; }
  details { margin-top: 8px; }
  summary { cursor: pointer; font-weight: 600; }
  pre { max-height: 40vh; margin: 8px 0 0; padding: 12px; overflow: auto; border: 1px solid #e1e4ed; border-radius: 12px; background: #fff; white-space: pre-wrap; }
  iframe { flex: 1; width: 100%; border: 0; }
  @media (max-width: 720px) {
    body { flex-direction: column; }
    nav { flex-basis: 30vh; border-right: 0; border-bottom: 1px solid #e1e4ed; }
  }
</style>
</head>
<body>
<nav aria-label="Messages">
  <header>
    <h1>Dev inbox</h1>
    <p>No mail leaves this computer. <a href="/dev/inbox">Refresh</a></p>
  </header>
  {{range .Messages}}
  <a href="/dev/inbox?id={{.ID}}" {{if eq .ID $.Selected.ID}}aria-current="true"{{end}}>
    <b>{{.Subject}}</b>
    <small>{{.ReceivedAt.Format "15:04"}} to {{.To}}</small>
  </a>
  {{end}}
</nav>
<main>
  {{if .Messages}}{{with .Selected}}
  <header>
    <h2>{{.Subject}}</h2>
    <p>From {{.From}} to {{.To}}{{with .ReplyTo}}, replies go to {{.}}{{end}}</p>
    <details><summary>Plain text</summary><pre>{{.Text}}</pre></details>
    {{range .Attachments}}
    <details>
      <summary>{{.FileName}} · <a href="/dev/inbox/messages/{{$.Selected.ID}}/attachments/{{.FileName}}">Download</a></summary>
      <pre>{{.Content}}</pre>
    </details>
    {{end}}
  </header>
  <iframe title="Message" src="/dev/inbox/messages/{{.ID}}/html"></iframe>
  {{end}}{{else}}
  <p>No mail yet. Send a daily summary or ask for a password reset code in the app.</p>
  {{end}}
</main>
</body>
</html>
