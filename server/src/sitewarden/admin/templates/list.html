{% extends "layout.html" %}
{% from "components.html" import render_badge, render_icon, render_pagination, render_state_message with context %}

{% set parameters = request.query_params %}
{% set filter_names = ["search"] + model_view.get_filters() | map(attribute="parameter_name") | list %}
{% set active_filters = parameters.items() | selectattr(0, "in", filter_names) | selectattr(1) | list %}

{% macro render_cell(value) %}
  {% if value.tone is defined %}
    {{ render_badge(value) }}
  {% elif value.caption is defined %}
    <span class="cell-text">{{ value.text }}</span>
    <span class="cell-text caption">{{ value.caption }}</span>
  {% else %}
    <span class="cell-text">{{ "–" if value in [none, ""] else value }}</span>
  {% endif %}
{% endmacro %}

{% macro render_heading(name, label) %}
  {% set order = parameters.get("sort") if parameters.get("sortBy") == name %}
  <th scope="col" {% if order %}aria-sort="{{ 'descending' if order == 'desc' else 'ascending' }}"{% endif %}>
    {% if name in model_view.column_sortable_list %}
      {% set url = request.url.include_query_params(sortBy=name, sort="desc" if order == "asc" else "asc", page=1) %}
      <a href="?{{ url.query }}">
        {{ label }} {{ render_icon({"asc": "arrow-up", "desc": "arrow-down"}.get(order, "selector")) }}
      </a>
    {% else %}
      {{ label }}
    {% endif %}
  </th>
{% endmacro %}

{% block title %}{{ model_view.name_plural }}{% endblock %}
{% block subtitle %}{{ model_view.description }}{% endblock %}

{% block actions %}
  {% if model_view.can_create %}
    <a class="button accent" href="{{ url_for('admin:create', identity=model_view.identity).path }}">
      {{ render_icon("plus") }}{% block create_label %}Add {{ model_view.name | lower }}{% endblock %}
    </a>
  {% endif %}
{% endblock %}

{% block content %}
  <section class="card list">
    {% if model_view.get_filters() and (pagination.rows or active_filters) %}
      <form class="filters" role="search">
        {% if model_view.search_label %}
          <div class="field search">
            <label for="search">Search</label>
            <input id="search" name="search" type="search" placeholder="{{ model_view.search_label }}" value="{{ parameters.get('search', '') }}">
          </div>
        {% endif %}
        {% for filter in model_view.get_filters() %}
          {% set name = filter.parameter_name %}
          {% set value = parameters.get(name, "") %}
          <div class="field">
            <label for="{{ name }}">{{ filter.title }}</label>
            {% include filter.template %}
          </div>
        {% endfor %}
        <div class="actions">
          <button class="button primary">Apply</button>
          {% if active_filters %}<a class="button" href="{{ request.url.path }}">Clear</a>{% endif %}
        </div>
      </form>
    {% endif %}

    {% if pagination.rows %}
      <div class="table-scroller">
        <table>
          <thead>
            <tr>
              {% block leading_heading %}{% endblock %}
              {% for name, label in model_view.column_labels.items() %}{{ render_heading(name, label) }}{% endfor %}
              {% block trailing_heading %}{% endblock %}
            </tr>
          </thead>
          <tbody>
            {% for row in pagination.rows %}
              <tr>
                {% block leading_cell scoped %}{% endblock %}
                {% for name in model_view.column_labels %}
                  {% set cell = render_cell(model_view.get_list_value(row, name)[1]) %}
                  <td>
                    {% if loop.first and model_view.can_edit %}
                      {% set url = url_for("admin:edit", identity=model_view.identity, pk=row.id) %}
                      <a class="row-link" href="{{ url.path }}?{{ request.url.query }}">{{ cell }}</a>
                    {% elif loop.first %}
                      <strong>{{ cell }}</strong>
                    {% else %}
                      {{ cell }}
                    {% endif %}
                  </td>
                {% endfor %}
                {% block trailing_cell scoped %}{% endblock %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      </div>
      {{ render_pagination(pagination) }}
    {% elif active_filters %}
      {{ render_state_message("search", "Nothing matches", "Check the spelling, or clear the filters.") }}
    {% else %}
      {{ render_state_message(model_view.icon, "Nothing here", model_view.empty_message) }}
    {% endif %}
  </section>
{% endblock %}
