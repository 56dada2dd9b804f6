{#- Layout of every public page. Blocks: title, head, content. It loads no external resource. -#}
<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#4A1910">
    <title>{% block title %}{% endblock %} · Kasrat</title>
    <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'public/logo.svg' %}{% endfilter %}">
    <style>{% include "public/base.css" %}</style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="brand">{% include "public/logo.svg" %}<span>Kasrat</span></header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="/privacy">Privacy</a>
      <span>For adults, 18 and over</span>
    </footer>
  </body>
</html>
