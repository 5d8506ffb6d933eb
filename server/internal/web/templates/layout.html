<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{template "title" .}} · Cubby</title>
  <link rel="icon" href="/assets/logo.svg" type="image/svg+xml">
  <link rel="preload" href="/assets/nunito-latin.woff2" as="font" type="font/woff2" crossorigin>
  <link rel="stylesheet" href="/assets/site.css">
  {{block "metadata" .}}{{end}}
</head>
<body>
  <header class="site-header">
    <a class="brand" href="/"><img src="/assets/logo.svg" alt="" width="36" height="36">Cubby</a>
  </header>
  {{template "main" .}}
  <footer class="site-footer">
    <a href="/support">{{t "web.footer.support"}}</a>
    <a href="/privacy">{{t "web.footer.privacy"}}</a>
    <a href="/terms">{{t "web.footer.terms"}}</a>
    <a href="/delete-account">{{t "web.footer.deleteAccount"}}</a>
  </footer>
</body>
</html>
