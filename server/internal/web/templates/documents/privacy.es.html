{{define "title"}}Privacidad{{end}}

{{define "main"}}
<main>
  <div class="page-title">
    <h1>{{template "title"}}</h1>
    <p class="lead">Cubby guarda lo que tus grupos necesitan para organizarse, y nada para publicidad.</p>
  </div>
  <section class="card">
    <h2>En resumen</h2>
    <ul>
      <li>Cubby no tiene anuncios, analítica ni rastreo, y estas páginas no usan cookies.</li>
      <li>Tu información se guarda en el servidor {{.PublicURL}}. Quienes lo administran pueden acceder a ella,
        incluidos los mensajes.</li>
      <li>Tu teléfono y tu correo están ocultos para las otras familias hasta que decidas compartirlos.</li>
      <li>Puedes <a href="/delete-account">eliminar tu cuenta</a> en la app cuando quieras.</li>
    </ul>
  </section>
  <section class="card">
    <h2>Qué guarda Cubby</h2>
    <ul>
      <li><strong>Tu cuenta:</strong> tu nombre, correo o teléfono, foto opcional, idioma, zona horaria y preferencias.
        Las contraseñas y los códigos de acceso solo se guardan en forma irreversible (hash).</li>
      <li><strong>Tu familia:</strong> el nombre de la familia, los nombres de tus hijos y los datos de contacto que
        escribas en cada grupo. Las cuentas son solo para adultos.</li>
      <li><strong>Lo que agregas:</strong> eventos, respuestas, inscripciones, publicaciones, votos, comentarios,
        mensajes, fotos, archivos, reportes y bloqueos, y qué chats y notificaciones has leído.</li>
      <li><strong>Tu teléfono:</strong> la dirección que permite enviarle notificaciones, si las autorizas. Cubby nunca
        lee tu ubicación ni tus contactos.</li>
    </ul>
    <p>Las fotos se guardan sin su ubicación ni los datos de la cámara. Los demás archivos se guardan tal como los
      enviaste. El registro de solicitudes de Cubby no contiene nombres, mensajes ni direcciones de red. Tu dirección de
      red se usa brevemente para limitar los intentos repetidos.</p>
  </section>
  <section class="card">
    <h2>Quién lo ve</h2>
    <ul>
      <li><strong>Los miembros de un grupo</strong> ven tu nombre, tu foto y el nombre de tu familia, lo que publicas
        allí y los lugares que tomas. Ven los nombres de tus hijos, salvo que los ocultes, y tu teléfono y correo solo
        si los compartes.</li>
      <li><strong>Los organizadores</strong> también ven las respuestas a los eventos y los reportes del grupo. No
        pueden ver los datos que ocultes ni los eventos de “Solo mi familia”.</li>
      <li><strong>Otro adulto de tu familia</strong> ve los datos, las respuestas y los eventos de tu familia.</li>
      <li><strong>Quien tenga un enlace de invitación</strong> ve el nombre, la foto y la descripción del grupo, y puede
        unirse o solicitarlo.</li>
      <li><strong>Quien tenga el enlace de tu página de eventos</strong> ve el título, la hora, el lugar y el grupo de
        tus próximos eventos, excepto los de “Solo mi familia”. <strong>Tu enlace de calendario</strong> también incluye
        esos, los eventos recientes, las notas y los lugares que tomas. Puedes desactivar ambos en Perfil.</li>
    </ul>
  </section>
  <section class="card">
    <h2>Qué sale de este servidor</h2>
    <ul>
      <li>Las notificaciones, con su texto, pasan por Apple o Google para llegar a tu teléfono.</li>
      <li>Los códigos de acceso y de contraseña pasan por proveedores de telefonía y correo. Los reportes pueden
        enviarse a soporte por correo.</li>
      <li>La app de calendario con la que te suscribas guarda su propia copia de tus eventos.</li>
    </ul>
    <p>Los calendarios que escaneas se leen en este servidor, no en un servicio externo. La app guarda en tu teléfono
      una copia de tus grupos para usarla sin conexión, hasta que cierras sesión.</p>
  </section>
  <section class="card">
    <h2>Cuánto tiempo se guarda</h2>
    <ul>
      <li>Calendarios escaneados y archivos que no se usan: cerca de un día.</li>
      <li>Notificaciones: 90 días. Una sesión termina tras 90 días sin uso.</li>
      <li>Publicaciones, comentarios y mensajes: hasta que se eliminen o se elimine el grupo. Un reporte conserva una
        copia del texto reportado hasta que se elimine el grupo o la cuenta reportada.</li>
      <li>Eventos e inscripciones: hasta que se elimine el grupo. Los eliminados quedan ocultos para todos.</li>
      <li>Tu cuenta y los datos de tu familia: hasta que elimines tu cuenta. Al salir de un grupo se quitan de él los
        datos de tu familia, salvo que se quede otro adulto de tu familia.</li>
    </ul>
    <p>Si quienes administran este servidor guardan copias de seguridad, la información eliminada sigue en ellas hasta
      que venzan.</p>
  </section>
  {{template "contact" .}}
</main>
{{end}}
