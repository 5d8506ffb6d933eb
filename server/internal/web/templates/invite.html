{{define "title"}}{{.View.Title}}{{end}}

{{define "metadata"}}
<meta property="og:site_name" content="Cubby">
<meta property="og:title" content="{{.View.Title}}">
{{with .View.PhotoURL}}<meta property="og:image" content="{{$.PublicURL}}{{.}}">{{end}}
{{end}}

{{define "main"}}
<main class="narrow">
  {{with .View}}
  <section class="card invite gradient-{{.GradientIndex}}">
    <div class="banner"></div>
    {{if .PhotoURL}}
    <img class="avatar" src="{{.PhotoURL}}" alt="{{t "web.invite.photo"}}">
    {{else}}
    <span class="avatar">{{template "icon" "users"}}</span>
    {{end}}
    <div>
      <p class="label">{{if .IsHouseholdInvite}}{{t "web.invite.householdLabel"}}{{else}}{{t "web.invite.label"}}{{end}}</p>
      <h1><bdi>{{.GroupName}}</bdi></h1>
    </div>
    <p class="secondary">{{t "web.invite.text"}}{{if .RequiresApproval}} {{t "web.invite.approval"}}{{end}}</p>
    <a class="button" href="cubby://join/{{.Code}}">{{t "web.invite.open"}}</a>
  </section>
  {{end}}
  <section class="card">
    <h2>{{t "web.invite.newTitle"}}</h2>
    <ol class="steps">
      <li><p>{{t "web.invite.installStep"}}</p>{{template "storeLinks" .}}</li>
      <li><p>{{t "web.invite.codeStep"}}</p><p class="code" translate="no">{{.View.DisplayCode}}</p></li>
    </ol>
  </section>
</main>
{{end}}
