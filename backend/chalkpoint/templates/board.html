{% extends "base.html" %}

{% block title %}Board{% endblock %}

{% block head %}
    <meta name="description" content="Draw a tennis, padel or pickleball play and send it to your phone.">
    <script type="module" src="/{{ assets.file }}"></script>
{% endblock %}

{% block body %}
    <div id="root"></div>
    <noscript><p>Turn on JavaScript to draw a play.</p></noscript>
{% endblock %}
