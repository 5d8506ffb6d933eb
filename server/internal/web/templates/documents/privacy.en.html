{{define "title"}}Privacy{{end}}

{{define "main"}}
<main>
  <div class="page-title">
    <h1>{{template "title"}}</h1>
    <p class="lead">Cubby keeps what your groups need to organize, and nothing for advertising.</p>
  </div>
  <section class="card">
    <h2>In short</h2>
    <ul>
      <li>Cubby has no ads, analytics or tracking, and these pages set no cookies.</li>
      <li>Your information is stored on the server at {{.PublicURL}}. The people who run it can access it, including
        messages.</li>
      <li>Your phone and email stay hidden from other families until you switch sharing on.</li>
      <li>You can <a href="/delete-account">delete your account</a> in the app at any time.</li>
    </ul>
  </section>
  <section class="card">
    <h2>What Cubby stores</h2>
    <ul>
      <li><strong>Your account:</strong> your name, email or phone number, optional photo, language, time zone and
        settings. Passwords and sign-in codes are stored only in scrambled (hashed) form.</li>
      <li><strong>Your family:</strong> the family name, children’s names and contact details that you enter for each
        group. Accounts are for adults only.</li>
      <li><strong>What you add:</strong> events, replies, sign-ups, posts, votes, comments, messages, photos, files,
        reports and blocks, and which chats and notifications you’ve read.</li>
      <li><strong>Your phone:</strong> the address that delivers notifications to it, if you allow them. Cubby never
        reads your location or contacts.</li>
    </ul>
    <p>Photos are saved without their location and camera details. Other files are saved as you sent them. Cubby’s
      request log holds no names, messages or network addresses. Your network address is used briefly to limit repeated
      tries.</p>
  </section>
  <section class="card">
    <h2>Who sees it</h2>
    <ul>
      <li><strong>Members of a group</strong> see your name, photo and family name, what you post there and the spots
        you claim. They see your children’s names unless you hide them, and your phone and email only if you share
        them.</li>
      <li><strong>Organizers</strong> also see replies to events and the group’s reports. They can’t see details you’ve
        hidden, or “Only my family” events.</li>
      <li><strong>Another adult in your family</strong> sees your family’s details, replies and events.</li>
      <li><strong>Anyone with an invite link</strong> sees the group’s name, photo and description, and can join or ask
        to join.</li>
      <li><strong>Anyone with your schedule link</strong> sees the title, time, place and group of your upcoming events,
        except “Only my family” events. <strong>Your calendar link</strong> also includes those, recent events, notes
        and the spots you claim. You can turn either link off in Profile.</li>
    </ul>
  </section>
  <section class="card">
    <h2>What leaves this server</h2>
    <ul>
      <li>Notifications, with their text, travel through Apple or Google to reach your phone.</li>
      <li>Sign-in and password codes travel through phone and email providers. Reports can be emailed to support.</li>
      <li>A calendar app that you subscribe with keeps its own copy of your events.</li>
    </ul>
    <p>Schedules that you scan are read on this server, not by an outside service. The app keeps a copy of your groups
      on your phone for offline use until you sign out.</p>
  </section>
  <section class="card">
    <h2>How long it’s kept</h2>
    <ul>
      <li>Scanned schedules, and uploads that nothing uses: about a day.</li>
      <li>Notifications: 90 days. A sign-in ends after 90 days without use.</li>
      <li>Posts, comments and messages: until they or the group are deleted. A report keeps a copy of the reported text
        until the group or the reported account is deleted.</li>
      <li>Events and sign-ups: until the group is deleted. A deleted one is hidden from everyone.</li>
      <li>Your account and family details: until you delete your account. Leaving a group removes your family’s details
        from it, unless another adult in your family stays.</li>
    </ul>
    <p>If the people who run this server keep backups, deleted information stays in those until they expire.</p>
  </section>
  {{template "contact" .}}
</main>
{{end}}
