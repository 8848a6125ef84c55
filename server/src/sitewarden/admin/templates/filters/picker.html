{% from "fields.html" import render_picker with context %}
{{ render_picker(filter.picker, [value], {"id": name, "name": name, "data-placeholder": "All", "data-allow-clear": "true"}) }}
