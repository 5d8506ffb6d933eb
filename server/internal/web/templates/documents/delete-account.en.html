{{define "title"}}Delete your account{{end}}

{{define "main"}}
<main>
  <div class="page-title">
    <h1>{{template "title"}}</h1>
    <p class="lead">Deleting your Cubby account takes effect right away and can’t be undone.</p>
  </div>
  <section class="card">
    <h2>How to delete it</h2>
    <ol>
      <li>Open Cubby and go to <strong>Profile</strong>.</li>
      <li>Tap <strong>Delete account</strong>. If you’re the only organizer of a group with other members, choose a new
        one.</li>
      <li>Choose whether to also delete your posts, comments, messages and uploads.</li>
      <li>Tap <strong>Delete my account</strong> and confirm.</li>
    </ol>
    <p>No longer have the app? Use the contact details below to ask for deletion, and give the email or phone number of
      your account.</p>
  </section>
  <section class="card">
    <h2>What is deleted</h2>
    <ul>
      <li>Your name, email, phone number, password, photo and settings.</li>
      <li>Your family listing, children’s names and “Only my family” events. If another adult is in your family, these
        stay with them, without the contact details you entered.</li>
      <li>Your replies, claimed spots, votes, notifications, scans and calendar links.</li>
      <li>Any group in which you’re the only member, with everything in it.</li>
    </ul>
    <p>Deleted photos and files can no longer be opened, and are erased from storage within about an hour.</p>
  </section>
  <section class="card">
    <h2>What stays</h2>
    <ul>
      <li>Your posts, comments, messages and uploads, shown as “Former member”, unless you choose to delete them.</li>
      <li>Events, sign-ups and chat topics that you made for a group, and reports that you sent, no longer linked to
        you.</li>
      <li>Copies in any backups of this server, until those expire.</li>
    </ul>
  </section>
  {{template "contact" .}}
</main>
{{end}}
