{% extends "layout.html" %}
{% from "components.html" import render_badge, render_icon with context %}

{% block title %}Overview{% endblock %}
{% block subtitle %}Sites, people and equipment at a glance.{% endblock %}

{% block content %}
  <div class="tiles">
    {% for tile in tiles %}
      {% set view = admin.views | selectattr("identity", "eq", tile.identity) | list | first %}
      <a class="card tile" href="{{ url_for('admin:list', identity=tile.identity).path }}">
        <span class="icon-tile">{{ render_icon(view.icon) }}</span>
        <strong>{{ "{:,}".format(tile.record_count) }}</strong>
        <p>{{ tile.title }}</p>
        {% if tile.warning %}{{ render_badge(tile.warning) }}{% endif %}
      </a>
    {% endfor %}
  </div>
  <div class="columns">
    <section class="card">
      <h2>Common tasks</h2>
      {% for route_name, identity, icon, label, description in [
        ("admin:create", "site", "map-pin-plus", "Add a site", "Its position, time zone and features."),
        ("admin:create", "user", "user-plus", "Add a user", "Give them a role and their sites."),
        ("admin:list", "user", "device-mobile-off", "Sign out a lost phone", "Open its user and sign them out."),
        ("admin:list", "device", "qrcode", "Print device labels", "QR codes for the app’s scanner."),
        ("admin:create", "alert", "bell-ringing", "Raise an alert", "Tell everyone at a site."),
      ] %}
        <a class="task" href="{{ url_for(route_name, identity=identity).path }}">
          <span class="icon-tile">{{ render_icon(icon) }}</span>
          <div><strong>{{ label }}</strong><p class="caption">{{ description }}</p></div>
          {{ render_icon("chevron-right") }}
        </a>
      {% endfor %}
    </section>
    <section class="card stack">
      <h2>Adding many at once?</h2>
      <p>Import sites, users, sensors, devices, timesheets or diaries from a CSV or Excel file, on the server:</p>
      <code>sitewarden import users staff.xlsx</code>
      <p>Other systems can keep them up to date through the integration API.</p>
    </section>
  </div>
{% endblock %}
