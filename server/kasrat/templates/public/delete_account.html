{% extends "public/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block head %}
<style>
  label { display: block; margin: 16px 0 6px; }
  input { width: 100%; height: 52px; margin-bottom: 12px; padding: 0 16px; border: 1px solid var(--line); border-radius: 14px; background: var(--card); color: var(--text); font: inherit; }
  button { width: 100%; }
</style>
{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<p>This removes your profile, intake, plans, workouts, check-ins and photos at once. It cannot be undone. To keep a copy, export your data from Profile in the app first.</p>
<ul>
  <li>Your coach keeps only a “Deleted client” entry with a count of workouts.</li>
  <li>If you coach, your clients keep their logs and the plans that you published. Cancel a paid plan in your app store.</li>
</ul>
<p>In the app, open <strong>Profile</strong> and tap <strong>Delete account</strong>. Or do it here.</p>

<form id="identifier-form">
  <label for="identifier">Phone number or e-mail</label>
  <input id="identifier" autocomplete="username" required>
  <button class="button">Send code</button>
</form>
<form id="code-form" hidden>
  <label for="code">The 6 characters that we sent you</label>
  <input id="code" autocomplete="one-time-code" autocapitalize="characters" required>
  <button class="button primary">Delete my account for good</button>
</form>
<p><strong id="status" role="status"></strong></p>
<script>{% include "public/delete_account.js" %}</script>
{% endblock %}
