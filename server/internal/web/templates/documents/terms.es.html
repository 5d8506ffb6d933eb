{{define "title"}}Términos de uso{{end}}

{{define "main"}}
<main>
  <div class="page-title">
    <h1>{{template "title"}}</h1>
    <p class="lead">Aceptas estos términos al crear una cuenta. Son un acuerdo entre tú y quienes administran este
      servidor de Cubby.</p>
  </div>
  <section class="card">
    <h2>Tu cuenta</h2>
    <p>Cubby es para adultos: padres, tutores, entrenadores, maestros y voluntarios. Usa un nombre por el que tu grupo
      te conozca. No compartas tu contraseña, y envía los enlaces de invitación y de calendario solo a gente de
      confianza.</p>
  </section>
  <section class="card">
    <h2>Lo que compartes</h2>
    <p>Lo que publicas sigue siendo tuyo. Permites que este servidor lo guarde y lo muestre a tu grupo. Comparte solo lo
      que tengas derecho a compartir, y pide permiso a su familia antes de publicar la foto de un menor.</p>
  </section>
  <section class="card">
    <h2>Lo que no está permitido</h2>
    <p>No se toleran el contenido ofensivo ni las conductas abusivas. Eso incluye:</p>
    <ul>
      <li>Todo lo que explote, sexualice o ponga en peligro a un menor.</li>
      <li>Acoso, amenazas, odio o contenido sexual.</li>
      <li>Spam, estafas, contenido ilegal o hacerse pasar por otra persona.</li>
      <li>Usar los datos de otras familias fuera del grupo sin su permiso.</li>
    </ul>
  </section>
  <section class="card">
    <h2>Reportes y expulsión</h2>
    <p>Puedes reportar una publicación, un comentario, un mensaje o a un miembro, y bloquear a cualquier miembro. Los
      organizadores revisan los reportes de su grupo y pueden quitar contenido y miembros. Quienes administran este
      servidor pueden eliminar el contenido o las cuentas que incumplan estos términos.</p>
  </section>
  <section class="card">
    <h2>Qué puedes esperar</h2>
    <p>Cubby se ofrece tal cual, sin garantía, en la medida en que la ley lo permita. Las notificaciones pueden
      retrasarse o no llegar, y las fechas leídas de una foto pueden estar mal, así que revísalas antes de guardar.
      Nunca dependas de Cubby en una emergencia.</p>
    <p>Puedes dejar de usarlo cuando quieras y <a href="/delete-account">eliminar tu cuenta</a>. La <a
      href="/privacy">página de privacidad</a> explica qué guarda Cubby.</p>
  </section>
  {{template "contact" .}}
</main>
{{end}}
