{% extends "base.html" %}
{% from "components.html" import render_brand, render_flash_messages, render_icon with context %}

{% macro render_menu_link(url, icon, label, is_current) %}
  <a class="menu-item" href="{{ url.path }}" {% if is_current or url.path == request.url.path %}aria-current="page"{% endif %}>
    {{ render_icon(icon) }}{{ label }}
  </a>
{% endmacro %}

{% block body %}
  <div class="shell">
    <header class="sidebar">
      {{ render_brand() }}
      <nav class="menu" aria-label="Sections">
        {{ render_menu_link(url_for("admin:index"), "layout-dashboard", "Overview") }}
        {% for view in admin.views if view.is_model %}
          {% set url = url_for("admin:list", identity=view.identity) %}
          {{ render_menu_link(url, view.icon, view.name_plural, view == model_view) }}
        {% endfor %}
      </nav>
      <form class="menu account" method="post" action="{{ url_for('admin:view-end_session').path }}">
        <p>{{ request.state.administrator_email }}</p>
        {{ render_menu_link(url_for("admin:view-change_password"), "lock", "Change password") }}
        <button class="menu-item">{{ render_icon("logout") }}Sign out</button>
      </form>
    </header>
    <main class="page">
      <div class="page-header">
        <div>
          <h1>{{ self.title() }}</h1>
          <p>{% block subtitle %}{% endblock %}</p>
        </div>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </div>
      {{ render_flash_messages() }}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
