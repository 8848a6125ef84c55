<input id="{{ name }}" name="{{ name }}" type="date" min="1970-01-01" max="2199-12-31" value="{{ value }}">
