<select id="{{ name }}" name="{{ name }}">
  <option value="">All</option>
  {% for choice, label in filter.choices %}
    <option value="{{ choice }}" {{ "selected" if choice == value }}>{{ label }}</option>
  {% endfor %}
</select>
