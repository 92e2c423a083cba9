{{/*
  Inline styles carry the wide layout, since some clients drop the style element. A recap's markup
  is repeated for every booth, so cells inherit what they can.
*/}}

{{define "label"}}Daily summary{{end}}

{{define "narrowStyles"}}
  h1{font-size:24px!important;line-height:30px!important}
  .head{display:none!important}
  .stack>tbody>tr>th,.stack>tbody>tr>td{display:block!important;width:auto!important;text-align:left!important}
  .stack>tbody>tr>.rtl{text-align:right!important}
  .prices>tbody>tr>th{padding:12px 14px 0!important}
  .prices>tbody>tr>td{padding:0 14px!important;border:0!important}
  .prices>tbody>tr>.moq{padding-bottom:12px!important}
  .head+tr>th{border:0!important}
  .moq i{display:inline!important}
  .moq .none{display:none!important}
{{end}}

{{define "content"}}
<h1 style="margin:32px 0 8px;font-size:32px;line-height:38px;letter-spacing:-.9px">{{.Date}}</h1>
<p style="margin:0 0 22px;font-size:16px;line-height:24px;color:#565D76">{{.Introduction}}</p>
{{if .HasAmounts}}{{template "priceTable" .Recaps}}{{end}}
{{if .HasUnverified}}
  <p style="margin:12px 0 0;padding:12px 20px;border-radius:14px;background:#FFF3DF">
    <b style="color:#8A4700">Unverified:</b> we couldn’t find this amount in the transcript. Check it with the buyer.
  </p>
{{end}}
{{with .Unfinished}}
  <p style="margin:12px 0 0;padding:12px 20px;border-radius:14px;background:#EDEEFE">
    <b style="color:#3A3FCB">Still processing:</b>
    {{range $index, $recap := .}}{{if $index}};{{end}} {{.Title}}, recorded at {{.Time}}{{end}}.
  </p>
{{end}}
<div style="padding-top:12px">{{range .Recaps}}{{template "recap" .}}{{end}}</div>
{{end}}

{{define "footer"}}Sent with Boothnote by {{.BuyerEmail}}. Transcripts, translations and highlights are automatic; confirm prices with the vendor before ordering.{{end}}

{{/* An MOQ belongs to the recap, not to one of its prices, so each recap is one row. */}}
{{define "priceTable"}}
<table class="prices stack" width="100%" cellspacing="0" style="border:1px solid #E1E4ED;border-radius:16px;border-collapse:separate">
  <tr class="head" style="color:#565D76;font-size:13px">
    <th scope="col" align="left" width="23%" style="padding:10px 0 10px 20px;border-radius:15px 0 0;background:#F4F5F9">Vendor</th>
    <th scope="col" style="padding:10px 0 10px 12px;background:#F4F5F9">
      <table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="color:#565D76;font-size:13px"><tr>
        <th align="left">Product</th><th align="right">Price</th><th width="76"></th>
      </tr></table>
    </th>
    <th scope="col" align="right" width="19%" style="padding:10px 20px 10px 4px;border-radius:0 15px 0 0;background:#F4F5F9">MOQ</th>
  </tr>
  {{range .}}
  {{$hasLongPrice := .HasLongPrice}}
  <tr valign="baseline">
    <th align="left" style="padding:14px 0 14px 20px;border-top:1px solid #E1E4ED;font-size:15px">{{.Title}}</th>
    <td style="padding:12px 0 12px 12px;border-top:1px solid #E1E4ED">
      <table width="100%" cellspacing="0" cellpadding="2">
        {{range .Prices}}
        <tr valign="baseline">
          {{if $hasLongPrice}}
            <td colspan="2" style="padding-left:0">{{.Description}}</td></tr><tr valign="baseline">
          {{else}}
            <td style="padding-left:0">{{.Description}}</td>
          {{end}}
          <td align="right" nowrap style="color:{{template "priceColor" .}}">
            <b style="font-size:19px;line-height:26px">{{or .Value "–"}}</b>
            {{if .IsUnverified}}<br><small>Unverified</small>{{end}}
          </td>
          <td width="70" style="color:{{template "priceColor" .}}">{{.Unit}}</td>
        </tr>
        {{else}}
        <tr valign="baseline">
          <td style="padding-left:0">{{with .Products}}{{index . 0}}{{end}}</td>
          <td align="right" nowrap style="color:#565D76;line-height:26px">No price</td>
          <td width="70"></td>
        </tr>
        {{end}}
      </table>
    </td>
    <td class="moq" align="right" style="padding:14px 20px 14px 0;border-top:1px solid #E1E4ED">
      {{range .MOQs}}
        <div>
          <i style="display:none;font-style:normal">MOQ </i>{{template "moq" .}}
          {{if and .Value .Description}}<div style="font-size:12px;line-height:16px;color:#565D76">{{.Description}}</div>{{end}}
        </div>
      {{else}}
        <span class="none">–</span>
      {{end}}
    </td>
  </tr>
  {{end}}
</table>
{{end}}

{{define "priceColor"}}{{if .IsUnverified}}#8A4700{{else}}#07603E{{end}}{{end}}

{{define "moq"}}
  {{if .Value}}<b>{{.Value}}</b> {{.Unit}}{{else}}{{.Description}}{{end}}
  {{if .IsUnverified}} <small style="color:#8A4700">Unverified</small>{{end}}
{{end}}

{{define "chipShape"}}display:inline-block;margin:6px 6px 0 0;padding:4px 9px;border-radius:8px{{end}}

{{define "recap"}}
<table class="stack" role="presentation" width="100%" cellspacing="0" style="margin:20px 0 4px;padding-top:28px;border-top:1px solid #E1E4ED">
  <tr valign="baseline">
    <td><h2 style="margin:0;font-size:20px;line-height:26px">{{.Title}}</h2></td>
    <td align="right" style="color:#565D76">{{.Context}}</td>
  </tr>
</table>
{{$hasSeveralPrices := gt (len .Prices) 1}}
{{range .Prices}}
  <span style="{{template "chipShape"}};background:{{if .IsUnverified}}#FFF3DF{{else}}#E2F5EB{{end}};color:{{template "priceColor" .}}">
    {{if or $hasSeveralPrices (not .Value)}}{{.Description}} {{end}}
    <b style="font-size:16px">{{.Value}}</b> {{.Unit}}{{if .IsUnverified}} <small>Unverified</small>{{end}}
  </span>
{{end}}
{{range .MOQs}}<span style="{{template "chipShape"}};background:#F1F3F8">MOQ {{template "moq" .}}</span>{{end}}
{{range .Products}}<span style="{{template "chipShape"}};background:#F1F3F8">{{.}}</span>{{end}}
{{range .Notes}}<span style="{{template "chipShape"}};padding:3px 9px;border:1px solid #E1E4ED">{{.}}</span>{{end}}
<table class="fields stack" width="100%" cellpadding="0" style="margin-top:6px;border-spacing:0 12px;font-size:15px;line-height:24px">
  {{range .Contacts}}
    {{template "fieldLabel" "Contact"}}
    <td>
      {{with .Identity}}<b>{{.}}</b><br>{{end}}
      {{range $index, $detail := .Details}}{{if $index}} · {{end}}<span style="display:inline-block">{{.}}</span>{{end}}
    </td></tr>
  {{end}}
  {{with .ActionItems}}
    {{template "fieldLabel" "Action items"}}
    <td>
      {{range .}}
        <div style="padding-left:22px;text-indent:-22px">
          {{if .IsDone}}☑&ensp;<s>{{.Text}}</s>{{else}}<span style="color:#80879D">☐</span>&ensp;<b>{{.Text}}</b>{{end}}
          {{with .DueHint}}&ensp;<span style="color:#565D76">{{.}}</span>{{end}}
        </div>
      {{end}}
    </td></tr>
  {{end}}
  {{range .Transcripts}}
    {{template "fieldLabel" .Label}}
    <td{{if .IsSecondary}} lang="{{.LanguageTag}}" style="color:#565D76;line-height:26px"{{end}}{{if .IsRightToLeft}} class="rtl" dir="rtl" align="right"{{end}}>
      {{range $index, $line := .Lines}}{{if $index}}<br>{{end}}{{.}}{{end}}
    </td></tr>
  {{end}}
</table>
{{end}}

{{define "fieldLabel"}}<tr valign="baseline"><th align="left" width="104" style="padding-right:8px;font-size:13px;color:#565D76">{{.}}</th>{{end}}
