<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="color-scheme" content="light">
  <meta name="format-detection" content="telephone=no,date=no,address=no">
  <title>{{template "label" .}}</title>
  <style>
    td,th{font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif}
    {{block "styles" .}}{{end}}
    @media (max-width:600px){
      .frame{min-width:0!important}
      .gutter{padding-left:20px!important;padding-right:20px!important}
      {{block "narrowStyles" .}}{{end}}
    }
  </style>
</head>
<body style="margin:0;background:#FFFFFF">
  <table class="frame" role="presentation" align="center" width="680" cellspacing="0" style="width:100%;min-width:580px;max-width:680px;margin:0 auto;table-layout:fixed;background:#FFFFFF;color:#12152B;font:14px/20px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;overflow-wrap:anywhere;word-break:break-word">
    <tr><td class="gutter" style="padding:32px 40px">
      <table role="presentation" width="100%" cellspacing="0" cellpadding="0"><tr>
        <td width="40"><img src="cid:boothnote.png" width="32" height="32" alt="" style="display:block"></td>
        <td style="font-size:20px;font-weight:700;letter-spacing:-.4px">Boothnote</td>
        <td align="right" style="color:#565D76">{{template "label" .}}</td>
      </tr></table>
      {{template "content" .}}
    </td></tr>
    <tr><td class="gutter" style="padding:20px 40px;background:#F4F5F9;color:#565D76;font-size:13px">{{template "footer" .}}</td></tr>
  </table>
</body>
</html>
