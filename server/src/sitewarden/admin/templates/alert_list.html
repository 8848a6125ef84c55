{% extends "list.html" %}

{% block create_label %}Raise alert{% endblock %}
