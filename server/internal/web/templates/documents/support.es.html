{{define "title"}}Ayuda{{end}}

{{define "main"}}
<main>
  <div class="page-title">
    <h1>{{template "title"}}</h1>
    <p class="lead">Si tu duda es sobre un partido, una fecha o una inscripción, pregunta al organizador de tu grupo. Si
      es sobre la app, empieza aquí.</p>
  </div>
  {{template "contact" .}}
  <section class="card">
    <h2>Mi enlace de invitación no funciona</h2>
    <p>Puede que el organizador lo haya cambiado, así que pídele el actual. El enlace que agrega a un adulto a una
      familia sirve una vez, durante 7 días. También puedes escribir en la app el código de 10 caracteres.</p>
  </section>
  <section class="card">
    <h2>No recibí un recordatorio</h2>
    <p>Revisa en <strong>Perfil</strong> que las notificaciones estén activadas para tu teléfono y para el grupo. No hay
      recordatorio si respondiste No, o si el evento se agregó después de tu hora de aviso.</p>
  </section>
  <section class="card">
    <h2>Mi calendario no está al día</h2>
    <p>Las apps de calendario deciden cuándo buscar cambios, y algunas tardan horas. Cubby y tu página de eventos
      siempre muestran los planes más recientes.</p>
  </section>
  <section class="card">
    <h2>Necesito reportar a alguien</h2>
    <p>Abre las opciones de la publicación, el comentario, el mensaje o el miembro para reportar o bloquear. Si un menor
      está en peligro, llama primero al número de emergencias.</p>
  </section>
  <section class="card">
    <h2>Tengo otro problema</h2>
    <p>En la app, abre <strong>Perfil</strong>, luego <strong>Ayuda y preguntas</strong>, y envía un informe de
      diagnóstico. Incluye la versión de la app y un registro, sin nombres ni mensajes.</p>
  </section>
</main>
{{end}}
