{% extends "public/base.html" %}

{% block title %}This link is incomplete{% endblock %}

{% block content %}
<h1>This link is incomplete</h1>
<p>An invite link ends in a 6-character code. Ask your coach to send it again.</p>
{% endblock %}
