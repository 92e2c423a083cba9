{{define "label"}}Password reset{{end}}

{{define "content"}}
<h1 style="margin:24px 0 8px;font-size:26px;line-height:32px;letter-spacing:-.6px">Your reset code</h1>
<p style="margin:0;font-size:16px;color:#565D76">Enter it in the app within {{.MinuteCount}} minutes to choose a new password.</p>
<p style="margin:24px 0 0;padding:24px 0;border-radius:16px;background:#EDEEFE;color:#3A3FCB;font-size:36px;line-height:44px;font-weight:700;letter-spacing:8px;text-align:center">{{.Code}}</p>
{{end}}

{{define "footer"}}If you didn’t ask for this code, ignore this email. Your password stays the same.{{end}}
