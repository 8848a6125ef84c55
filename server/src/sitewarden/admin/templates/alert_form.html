{% extends "form.html" %}

{% block title %}Raise alert{% endblock %}

{% block submit_buttons %}
  <button class="button accent" name="save" value="Save">Raise alert</button>
{% endblock %}
