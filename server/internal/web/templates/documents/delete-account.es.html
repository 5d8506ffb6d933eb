{{define "title"}}Elimina tu cuenta{{end}}

{{define "main"}}
<main>
  <div class="page-title">
    <h1>{{template "title"}}</h1>
    <p class="lead">La eliminación de tu cuenta de Cubby es inmediata y no se puede deshacer.</p>
  </div>
  <section class="card">
    <h2>Cómo eliminarla</h2>
    <ol>
      <li>Abre Cubby y ve a <strong>Perfil</strong>.</li>
      <li>Toca <strong>Eliminar cuenta</strong>. Si eres el único organizador de un grupo con más miembros, elige a
        otro.</li>
      <li>Elige si también quieres eliminar tus publicaciones, comentarios, mensajes y archivos.</li>
      <li>Toca <strong>Eliminar mi cuenta</strong> y confirma.</li>
    </ol>
    <p>¿Ya no tienes la app? Usa los datos de contacto de abajo para pedir la eliminación, e indica el correo o el
      teléfono de tu cuenta.</p>
  </section>
  <section class="card">
    <h2>Qué se elimina</h2>
    <ul>
      <li>Tu nombre, correo, teléfono, contraseña, foto y preferencias.</li>
      <li>Tu ficha familiar, los nombres de tus hijos y los eventos de “Solo mi familia”. Si hay otro adulto en tu
        familia, se quedan con esa persona, sin los datos de contacto que escribiste.</li>
      <li>Tus respuestas, lugares, votos, notificaciones, escaneos y enlaces de calendario.</li>
      <li>Los grupos en los que eres el único miembro, con todo su contenido.</li>
    </ul>
    <p>Las fotos y los archivos eliminados ya no se pueden abrir, y se borran del almacenamiento en aproximadamente una
      hora.</p>
  </section>
  <section class="card">
    <h2>Qué se conserva</h2>
    <ul>
      <li>Tus publicaciones, comentarios, mensajes y archivos, como “Exmiembro”, salvo que elijas eliminarlos.</li>
      <li>Los eventos, inscripciones y temas de chat que creaste para un grupo, y los reportes que enviaste, ya sin
        vínculo contigo.</li>
      <li>Las copias de seguridad de este servidor, si las hay, hasta que venzan.</li>
    </ul>
  </section>
  {{template "contact" .}}
</main>
{{end}}
