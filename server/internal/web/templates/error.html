{{define "title"}}{{t .View.TitleID}}{{end}}

{{define "main"}}
<main class="narrow">
  <section class="card message">
    {{template "illustration"}}
    <h1>{{t .View.TitleID}}</h1>
    <p class="secondary">{{t .View.TextID}}</p>
    <a class="button tonal" href="/support">{{t "web.error.help"}}</a>
  </section>
</main>
{{end}}
