{{define "title"}}Terms of use{{end}}

{{define "main"}}
<main>
  <div class="page-title">
    <h1>{{template "title"}}</h1>
    <p class="lead">You accept these terms when you create an account. They’re between you and the people who run this
      Cubby server.</p>
  </div>
  <section class="card">
    <h2>Your account</h2>
    <p>Cubby is for adults: parents, guardians, coaches, teachers and volunteers. Use a name your group knows you by.
      Keep your password to yourself, and share invite and schedule links only with people you trust.</p>
  </section>
  <section class="card">
    <h2>What you share</h2>
    <p>What you post stays yours. You allow this server to store it and show it to your group. Share only what you have
      the right to share, and ask a parent before posting a photo of their child.</p>
  </section>
  <section class="card">
    <h2>What isn’t allowed</h2>
    <p>There is no tolerance for objectionable content or abusive behavior. That includes:</p>
    <ul>
      <li>Anything that exploits, sexualizes or endangers a child.</li>
      <li>Harassment, threats, hate or sexual content.</li>
      <li>Spam, scams, illegal content or pretending to be someone else.</li>
      <li>Using other families’ details outside the group without their permission.</li>
    </ul>
  </section>
  <section class="card">
    <h2>Reports and removal</h2>
    <p>You can report a post, comment, message or member, and block any member. Organizers review their group’s reports,
      and can remove content and members. The people who run this server may remove content or accounts that break these
      terms.</p>
  </section>
  <section class="card">
    <h2>What to expect</h2>
    <p>Cubby is provided as it is, without a warranty, as far as the law allows. Notifications can be late or missed,
      and dates read from a photo can be wrong, so check them before saving. Never rely on Cubby in an emergency.</p>
    <p>You can stop at any time and <a href="/delete-account">delete your account</a>. The <a href="/privacy">privacy
      page</a> explains what Cubby stores.</p>
  </section>
  {{template "contact" .}}
</main>
{{end}}
