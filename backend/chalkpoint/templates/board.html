{% extends "base.html" %}

{% block title %}Board{% endblock %}

{% block head %}
    <meta name="description" content="Draw a tennis, padel or pickleball play and send it to your phone.">
    <script type="module" src="/{{ assets.file }}"></script>
{% endblock %}

{% block body %}
    <div id="root">
      <div class="placeholder">
        <img src="/static/favicon.png" alt="Chalkpoint" width="56" height="56">
        <p>Loading the board…</p>
        <noscript><p>Turn on JavaScript to draw a play.</p></noscript>
      </div>
    </div>
{% endblock %}
