{% macro get_static_path(path) %}{{ url_for("admin:statics", path=path).path }}{% endmacro -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Sitewarden</title>
    <link rel="icon" href="{{ get_static_path('logo.svg') }}">
    {% for path in [
      "vendor/tabler-icons/css/tabler-icons.min.css",
      "vendor/select2/select2.min.css",
      "theme.css",
      "layout.css",
      "components.css",
      "forms.css",
      "pickers.css",
      "lists.css",
    ] %}
      <link rel="stylesheet" href="{{ get_static_path(path) }}">
    {% endfor %}
    {% for path in ["vendor/jquery/jquery.min.js", "vendor/select2/select2.full.min.js"] %}
      <script defer src="{{ get_static_path(path) }}"></script>
    {% endfor %}
    <script type="module" src="{{ get_static_path('back-office.js') }}"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
