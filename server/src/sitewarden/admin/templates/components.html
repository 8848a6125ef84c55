{% macro render_icon(name) -%}
  <i class="ti ti-{{ name }}" aria-hidden="true"></i>
{%- endmacro %}

{% macro render_brand() %}
  <a class="brand" href="{{ url_for('admin:index').path }}">
    <img src="{{ url_for('admin:statics', path='logo.svg').path }}" alt="">
    <span>Sitewarden <small>Back office</small></span>
  </a>
{% endmacro %}

{% macro render_badge(badge) %}
  <span class="badge {{ badge.tone }}">{{ render_icon(badge.icon) }}{{ badge.label }}</span>
{% endmacro %}

{% macro render_error(message) %}
  <p class="banner critical" role="alert">{{ render_icon("alert-hexagon") }}{{ message }}</p>
{% endmacro %}

{% macro render_flash_messages() %}
  {% for flash in get_flashed_messages(request) %}
    <p class="banner success" role="status">{{ render_icon("circle-check") }}{{ flash.message }}</p>
  {% endfor %}
{% endmacro %}

{% macro render_state_message(icon, title, message) %}
  <div class="state-message">
    <span class="icon-tile">{{ render_icon(icon) }}</span>
    <h2>{{ title }}</h2>
    <p>{{ message }}</p>
  </div>
{% endmacro %}

{# A button that posts to `url` once its dialog is confirmed. #}
{% macro render_confirmed_action(dialog_id, label, url, question, consequence) %}
  <button class="button critical" type="button" data-dialog="{{ dialog_id }}">{{ label }}</button>
  <dialog class="card" id="{{ dialog_id }}" aria-labelledby="{{ dialog_id }}-title">
    <form class="stack" method="post" action="{{ url.path }}">
      <h2 id="{{ dialog_id }}-title">{{ question }}</h2>
      <p>{{ consequence }}</p>
      <div class="actions">
        <button class="button" formmethod="dialog">Cancel</button>
        <button class="button destructive">{{ label }}</button>
      </div>
    </form>
  </dialog>
{% endmacro %}

{% macro render_pagination(pagination) %}
  {% set offset = (pagination.page - 1) * pagination.page_size %}
  <nav class="pagination" aria-label="Pages">
    <p>
      {{ "{:,}–{:,} of {:,}".format(offset + 1, offset + pagination.rows | length, pagination.count) }}
      {%- if pagination.count == model_view.max_row_count %} or more. Filter to reach the rest.{% endif %}
    </p>
    {% for is_available, page, label in [
      (pagination.has_previous, pagination.page - 1, "Previous"),
      (pagination.has_next, pagination.page + 1, "Next"),
    ] if is_available %}
      <a class="button" href="?{{ request.url.include_query_params(page=page).query }}">{{ label }}</a>
    {% endfor %}
  </nav>
{% endmacro %}
