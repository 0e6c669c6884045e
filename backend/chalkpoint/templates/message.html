{% extends "base.html" %}

{% block title %}
{{ "This link is no longer available" if status_code == 404 else "This play can’t be shown right now" }}
{%- endblock %}

{% block body %}
    <main class="message-page">
      <span class="app-mark" role="img" aria-label="Chalkpoint"></span>
      <h1>{{ self.title() }}</h1>
      {% if status_code == 404 %}
      <p>Check that you have the whole link, or ask for a new one.</p>
      <a class="button button-primary" href="/board">Draw your own play</a>
      {% else %}
      <p>The problem is on our side. Try the same link again in a moment.</p>
      <a class="button button-primary" href="">Try again</a>
      {% endif %}
    </main>
{% endblock %}
