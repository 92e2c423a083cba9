{{/*
  Some clients drop the style element, so the introduction and the price table have inline styles.
  The recaps use classes, which keeps a full day below the size at which Gmail clips a message.
*/}}

{{define "label"}}Daily summary{{end}}

{{define "styles"}}
  h2{margin:0;font-size:20px;line-height:26px}
  .title{margin:20px 0 4px;padding-top:28px;border-top:1px solid #E1E4ED;border-spacing:0}
  .title td{vertical-align:baseline}
  ul{margin:0;padding:0}
  li{display:inline-block;margin:6px 6px 0 0;padding:4px 9px;border-radius:8px;background:#F1F3F8}
  .price{background:#E2F5EB;color:#07603E}
  .unverified{background:#FFF3DF;color:#8A4700}
  .price b,.unverified b{font-size:16px}
  .note{padding:3px 9px;border:1px solid #E1E4ED;background:#FFFFFF}
  .fields{margin-top:6px;border-spacing:0 12px;font-size:15px;line-height:24px}
  .fields th{padding:0 8px 0 0;font-size:13px;color:#565D76}
  .fields td{padding:0}
  .fields div{padding-left:22px;text-indent:-22px}
  .fields i{font-style:normal;color:#565D76}
  .context,.original{color:#565D76}
  .original{line-height:26px}
{{end}}

{{define "narrowStyles"}}
  h1{font-size:24px!important;line-height:30px!important}
  .head{display:none!important}
  .title td,.fields th,.fields td,.prices>tbody>tr>th,.prices>tbody>tr>td{display:block!important;width:auto!important;text-align:left!important}
  .fields .rtl{text-align:right!important}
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
<table class="prices" width="100%" cellspacing="0" style="border:1px solid #E1E4ED;border-radius:16px;border-collapse:separate">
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

{{define "recap"}}
<table class="title" role="presentation" width="100%">
  <tr><td><h2>{{.Title}}</h2></td><td class="context" align="right">{{.Context}}</td></tr>
</table>
{{$hasSeveralPrices := gt (len .Prices) 1}}
<ul>
  {{range .Prices}}
    <li class="{{if .IsUnverified}}unverified{{else}}price{{end}}">
      {{if or $hasSeveralPrices (not .Value)}}{{.Description}} {{end}}
      <b>{{.Value}}</b> {{.Unit}}{{if .IsUnverified}} <small>Unverified</small>{{end}}
    </li>
  {{end}}
  {{range .MOQs}}<li>MOQ {{template "moq" .}}</li>{{end}}
  {{range .Products}}<li>{{.}}</li>{{end}}
  {{range .Notes}}<li class="note">{{.}}</li>{{end}}
</ul>
<table class="fields" width="100%">
  {{range .Contacts}}
    {{template "fieldLabel" "Contact"}}<td>
      {{with .Identity}}<b>{{.}}</b><br>{{end}}
      {{range $index, $detail := .Details}}{{if $index}} · {{end}}<span style="display:inline-block">{{.}}</span>{{end}}
    </td></tr>
  {{end}}
  {{with .ActionItems}}
    {{template "fieldLabel" "Action items"}}<td>
      {{range .}}
        <div>
          {{if .IsDone}}☑&ensp;<s>{{.Text}}</s>{{else}}<i>☐</i>&ensp;<b>{{.Text}}</b>{{end}}
          {{with .DueHint}}&ensp;<i>{{.}}</i>{{end}}
        </div>
      {{end}}
    </td></tr>
  {{end}}
  {{range .Transcripts}}
    {{template "fieldLabel" .Label}}
    <td{{if .IsSecondary}} lang="{{.LanguageTag}}" class="original{{if .IsRightToLeft}} rtl{{end}}"{{end}}{{if .IsRightToLeft}} dir="rtl" align="right"{{end}}>
      {{range $index, $line := .Lines}}{{if $index}}<br>{{end}}{{.}}{{end}}
    </td></tr>
  {{end}}
</table>
{{end}}

{{define "fieldLabel"}}<tr valign="baseline"><th align="left" width="104">{{.}}</th>{{end}}
