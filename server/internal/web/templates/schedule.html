{{define "title"}}{{t "web.schedule.title"}}{{end}}

{{define "main"}}
<main>
  {{with .View}}
  <div class="page-title">
    <h1>{{t "web.schedule.title"}}</h1>
    <p class="secondary">{{.UpdateNote}}<br>{{.TimeZoneNote}}</p>
  </div>
  {{range .Months}}
  <section class="month">
    <h2 class="label">{{.Title}}</h2>
    <ol class="card rows">{{range .Events}}{{template "event" .}}{{end}}</ol>
  </section>
  {{else}}
  <section class="card message">
    {{template "illustration"}}
    <h2>{{t "web.schedule.emptyTitle"}}</h2>
    <p class="secondary">{{t "web.schedule.emptyText"}}</p>
  </section>
  {{end}}
  {{if .IsTruncated}}<p class="note">{{t "web.schedule.truncated"}}</p>{{end}}
  {{if .Months}}<p class="note screen-only">{{t "web.schedule.printHint"}}</p>{{end}}
  {{end}}
</main>
{{end}}

{{define "event"}}
<li class="event{{if .IsCancelled}} cancelled{{end}}">
  <time class="tile date tone-{{.Type}}" datetime="{{.Start.Format "2006-01-02"}}">{{.Weekday}} <b>{{.Start.Day}}</b></time>
  <div>
    <div class="event-title">
      <h3><bdi>{{.Title}}</bdi></h3>
      {{if .IsCancelled}}<span class="badge tone-warning">{{t "web.schedule.cancelled"}}</span>
      {{else if .IsToday}}<span class="badge">{{t "web.schedule.today"}}</span>{{end}}
    </div>
    <div class="details">
      <p class="event-time">{{template "icon" "clock"}}{{.TimeText}}</p>
      {{if and .ArrivalText (not .IsCancelled)}}<p>{{template "icon" "check-circle"}}{{.ArrivalText}}</p>{{end}}
      {{with .Location}}<p>{{template "icon" "map-pin"}}<bdi>{{.}}</bdi></p>{{end}}
      <p>{{template "icon" "users"}}<bdi>{{.GroupName}}</bdi></p>
    </div>
  </div>
</li>
{{end}}
