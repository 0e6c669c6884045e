<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#F4F6F0">
    <title>{% block title %}{% endblock %} · Chalkpoint</title>
    <link rel="icon" href="/static/favicon.png">
    <link rel="apple-touch-icon" href="/static/apple-touch-icon.png">
    {% for stylesheet in assets.css %}
    <link rel="stylesheet" href="/{{ stylesheet }}">
    {% endfor %}
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
