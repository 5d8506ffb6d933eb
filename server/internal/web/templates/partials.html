{{/* icon draws the Feather icon (MIT license) that its argument names. */}}
{{define "icon" -}}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
  {{- if eq . "calendar"}}<rect x="3" y="4" width="18" height="18" rx="2"/><path d="M16 2v4M8 2v4M3 10h18"/>
  {{- else if eq . "check-circle"}}<path d="M22 11.08V12a10 10 0 1 1-5.93-9.14M22 4 12 14.01l-3-3"/>
  {{- else if eq . "clock"}}<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>
  {{- else if eq . "download"}}<path d="M21 15v4a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2v-4M7 10l5 5 5-5M12 15V3"/>
  {{- else if eq . "mail"}}<rect x="2" y="4" width="20" height="16" rx="2"/><path d="m22 6-10 7L2 6"/>
  {{- else if eq . "map-pin"}}<path d="M21 10c0 7-9 13-9 13s-9-6-9-13a9 9 0 0 1 18 0z"/><circle cx="12" cy="10" r="3"/>
  {{- else if eq . "message-square"}}<path d="M21 15a2 2 0 0 1-2 2H7l-4 4V5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2z"/>
  {{- else if eq . "smartphone"}}<rect x="5" y="2" width="14" height="20" rx="2"/><path d="M12 18h.01"/>
  {{- else if eq . "users"}}<circle cx="9" cy="7" r="4"/>
    <path d="M17 21v-2a4 4 0 0 0-4-4H5a4 4 0 0 0-4 4v2M23 21v-2a4 4 0 0 0-3-3.87M16 3.13a4 4 0 0 1 0 7.75"/>
  {{- end -}}
</svg>
{{- end}}

{{/* illustration draws the logo's cells with the ball outside its cell. */}}
{{define "illustration" -}}
<svg class="illustration" viewBox="0 0 140 120" aria-hidden="true">
  <rect x="22" y="12" width="44" height="44" rx="13"/>
  <rect x="22" y="64" width="44" height="44" rx="13"/>
  <rect x="74" y="64" width="44" height="44" rx="13"/>
  <rect class="empty-cell" x="75" y="13" width="42" height="42" rx="12"/>
  <circle cx="122" cy="16" r="14"/>
</svg>
{{- end}}

{{define "storeLinks"}}
{{if or .AppStoreURL .PlayStoreURL}}
<div class="button-row">
  {{with .AppStoreURL}}<a class="button tonal" href="{{.}}">{{template "icon" "download"}}App Store</a>{{end}}
  {{with .PlayStoreURL}}<a class="button tonal" href="{{.}}">{{template "icon" "download"}}Google Play</a>{{end}}
</div>
{{end}}
{{end}}

{{define "contact"}}
<section class="card">
  <h2>{{t "web.contact.title"}}</h2>
  {{if or .SupportEmail .SupportPhone}}
  <p>{{t "web.contact.text"}}</p>
  <div class="button-row">
    {{with .SupportEmail}}<a class="button tonal" href="mailto:{{.}}">{{template "icon" "mail"}}{{.}}</a>{{end}}
    {{with .SupportPhone}}<a class="button tonal" href="tel:{{.}}">{{template "icon" "smartphone"}}{{formatPhone .}}</a>{{end}}
  </div>
  {{else}}
  <p>{{t "web.contact.unconfigured"}}</p>
  {{end}}
</section>
{{end}}
