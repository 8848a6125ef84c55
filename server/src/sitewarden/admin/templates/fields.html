{% from "components.html" import render_error %}

{% macro render_picker(picker, external_ids, attributes) %}
  {% set url = url_for("admin:view-search_options", picker_name=picker.name) %}
  <select data-searchable data-options-url="{{ url.path }}" {{ attributes | xmlattr }}>
    {% if not attributes.multiple %}<option value=""></option>{% endif %}
    {% for option in picker.load_options(request, external_ids) %}
      <option value="{{ option.id }}" selected>{{ option.text }}</option>
    {% endfor %}
  </select>
{% endmacro %}

{% macro render_help(field) %}
  <div id="{{ field.id }}-help">
    {% for error in field.errors %}
      <p class="field-error" id="{{ field.id }}-error">{{ error }}</p>
    {% else %}
      <p class="caption">{{ field.description }}</p>
    {% endfor %}
  </div>
{% endmacro %}

{% macro render_control(field, is_read_only) %}
  {% set attributes = {
    "aria-describedby": field.id ~ "-help",
    "aria-invalid": "true" if field.errors else "false",
  } %}
  {% set picker_attributes = dict(attributes, id=field.id, name=field.name) %}
  {% if field.type == "MultiplePickerField" %}
    {{ render_picker(field.picker, field.data or [], dict(picker_attributes, multiple="multiple")) }}
  {% elif field.type == "PickerField" and is_read_only %}
    {{ render_picker(field.picker, [field.data], dict(picker_attributes, disabled="disabled")) }}
    <input type="hidden" name="{{ field.name }}" value="{{ field.data }}">
  {% elif field.type == "PickerField" %}
    {{ render_picker(field.picker, [field.data], picker_attributes) }}
  {% else %}
    {{ field(readonly=is_read_only, **attributes) }}
  {% endif %}
{% endmacro %}

{% macro render_field(field, is_read_only=false) %}
  {% if field.type == "HiddenField" %}
    {{ field() }}
  {% elif field.type == "BooleanField" %}
    <div class="field wide toggle">
      {{ render_control(field, is_read_only) }}
      <div>{{ field.label }}{{ render_help(field) }}</div>
    </div>
  {% elif field.type == "CheckboxListField" %}
    <fieldset class="field wide" aria-describedby="{{ field.id }}-help">
      <legend>{{ field.label.text }}</legend>
      <div class="checkbox-list">
        {% for option in field %}<label>{{ option() }}{{ option.label.text }}</label>{% endfor %}
      </div>
      {{ render_help(field) }}
    </fieldset>
  {% else %}
    <div class="field {{ 'wide' if field.type in ['MultilineField', 'MultiplePickerField'] }}">
      {{ field.label }}
      {{ render_control(field, is_read_only) }}
      {{ render_help(field) }}
    </div>
  {% endif %}
{% endmacro %}

{% macro render_account_form(form, submit_label) %}
  <form class="card stack narrow" method="post" novalidate>
    {% for error in form.form_errors %}{{ render_error(error) }}{% endfor %}
    {% for field in form %}{{ render_field(field) }}{% endfor %}
    <button class="button accent">{{ submit_label }}</button>
  </form>
{% endmacro %}
