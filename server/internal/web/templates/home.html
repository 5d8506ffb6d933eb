{{define "title"}}{{t "web.home.title"}}{{end}}

{{define "main"}}
<main class="narrow">
  <section class="hero">
    <h1>{{t "web.home.tagline"}}</h1>
    <p class="lead">{{t "web.home.text"}}</p>
    {{template "storeLinks" .}}
  </section>
  <ul class="card rows">
    <li>
      <span class="tile tone-practice">{{template "icon" "calendar"}}</span>
      <div><h2>{{t "web.home.schedule.title"}}</h2><p class="secondary">{{t "web.home.schedule.text"}}</p></div>
    </li>
    <li>
      <span class="tile tone-warning">{{template "icon" "check-circle"}}</span>
      <div><h2>{{t "web.home.signUps.title"}}</h2><p class="secondary">{{t "web.home.signUps.text"}}</p></div>
    </li>
    <li>
      <span class="tile tone-tournament">{{template "icon" "message-square"}}</span>
      <div><h2>{{t "web.home.chat.title"}}</h2><p class="secondary">{{t "web.home.chat.text"}}</p></div>
    </li>
  </ul>
  <p class="note">{{t "web.home.joinHint"}}</p>
</main>
{{end}}
