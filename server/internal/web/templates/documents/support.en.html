{{define "title"}}Help{{end}}

{{define "main"}}
<main>
  <div class="page-title">
    <h1>{{template "title"}}</h1>
    <p class="lead">For a question about a game, a date or a sign-up, ask your group’s organizer. For anything about the
      app, start here.</p>
  </div>
  {{template "contact" .}}
  <section class="card">
    <h2>My invite link doesn’t work</h2>
    <p>The organizer may have reset it, so ask for the current one. A link that adds an adult to a family works once,
      for 7 days. You can also type the 10-character code in the app.</p>
  </section>
  <section class="card">
    <h2>I didn’t get a reminder</h2>
    <p>Check in <strong>Profile</strong> that notifications are on for your phone and for the group. There’s no reminder
      if you replied No, or if the event was added after your reminder time.</p>
  </section>
  <section class="card">
    <h2>My calendar is out of date</h2>
    <p>Calendar apps decide when to check for changes, and some take hours. Cubby and your schedule link always show the
      latest plans.</p>
  </section>
  <section class="card">
    <h2>I need to report someone</h2>
    <p>Open the options of the post, comment, message or member to report or block them. If a child is in danger, call
      your local emergency number first.</p>
  </section>
  <section class="card">
    <h2>Something else went wrong</h2>
    <p>In the app, open <strong>Profile</strong>, then <strong>Help &amp; FAQ</strong>, and send a diagnostic report. It
      holds the app version and a log, with no names or messages.</p>
  </section>
</main>
{{end}}
