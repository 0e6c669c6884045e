{% extends "base.html" %}
{% set play = share.playJson %}
{% set subtitle = [play.situation, play.sport | capitalize ~ " " ~ play.format] | select | join(" · ") %}

{% block title %}{{ play.title }}{% endblock %}

{% block head %}
    {% set description = subtitle ~ " · Shared by " ~ share.shareName if share.shareName else subtitle %}
    <meta name="description" content="{{ description }}">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Chalkpoint">
    <meta property="og:title" content="{{ play.title }}">
    <meta property="og:description" content="{{ description }}">
    <meta property="og:url" content="{{ url_for('get_player_page', share_id=share_id) }}">
    <meta property="og:image" content="{{ url_for('static', path='link-preview-' ~ play.sport ~ '.png') }}">
    <meta property="og:image:width" content="1200">
    <meta property="og:image:height" content="630">
    <meta property="og:image:alt" content="A {{ play.sport }} court">
    <meta name="twitter:card" content="summary_large_image">
    <script type="module" src="/{{ assets.file }}"></script>
{% endblock %}

{% block body %}
    <main class="page">
      <header class="page-header">
        <div class="page-heading">
          <h1 dir="auto">{{ play.title }}</h1>
          <p>{{ subtitle }}</p>
        </div>
        {% if share.shareName %}
        <span class="share-name" dir="auto">{{ share.shareName }}</span>
        {% else %}
        <span class="app-mark" role="img" aria-label="Chalkpoint"></span>
        {% endif %}
      </header>
      <div id="player"></div>
      <noscript><p class="notice">Turn on JavaScript to watch this play.</p></noscript>
      <nav class="page-links" aria-label="Use this play">
        <a class="button" href="/board?from={{ share_id }}">Edit a copy</a>
        <a class="button" href="{{ url_scheme }}://p/{{ share_id }}">Open in app</a>
      </nav>
    </main>
    <script type="application/json" id="share-data">{{ share | tojson }}</script>
{% endblock %}
