{% extends "public/base.html" %}

{% block title %}Your coach has invited you{% endblock %}

{% block head %}
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<meta property="og:title" content="Your coach has invited you to Kasrat">
<meta property="og:description" content="Get your plans and log your workouts.">
<style>
  .invite {
    margin-top: 20px;
    padding: 18px;
    border-radius: 20px;
    background: linear-gradient(135deg, #8f2f10, #43170d, #261512);
    color: var(--text);
  }
  .invite h2 { margin: 0 0 10px; font-size: 0.75rem; letter-spacing: 0.06em; text-transform: uppercase; }
  .code { display: flex; gap: 8px; }
  .code span { flex: 1; padding: 8px 0; border-radius: 14px; background: #0000004d; font-size: 1.75rem; font-weight: 800; text-align: center; }
  .invite .button { min-height: 44px; margin: 8px 0 -8px; background: none; }
</style>
{% endblock %}

{% block content %}
<h1>Train with your coach</h1>
<p>Get your workout and diet plans, and log every set. Kasrat is free for clients and has no ads.</p>

<section class="invite">
  <h2>Invite code</h2>
  <div class="code" role="img" aria-label="{{ page.code | join(' ') }}">
    {%- for character in page.code %}<span>{{ character }}</span>{% endfor -%}
  </div>
  <button class="button" id="copy" type="button" data-code="{{ page.code }}" aria-live="polite" hidden>Copy code</button>
</section>

<a class="button primary" href="{{ page.app_url }}">Open in Kasrat</a>

<h2>Don’t have the app yet?</h2>
<p>On Android, the code fills itself in after you install.
  {%- if page.app_store_url %} On iPhone, install Kasrat and tap your coach’s link again, or paste the code.{% endif %}</p>
<a class="button" href="{{ page.play_store_url }}">Get it on Google Play</a>
{% if page.app_store_url %}<a class="button" href="{{ page.app_store_url }}">Download on the App Store</a>{% endif %}

<script>
  const copyButton = document.getElementById('copy');
  if (navigator.clipboard) {
    copyButton.hidden = false;
    copyButton.addEventListener('click', () =>
      navigator.clipboard.writeText(copyButton.dataset.code).then(
        () => (copyButton.textContent = 'Copied'),
        () => (copyButton.textContent = 'Couldn’t copy. Type the code instead.'),
      ),
    );
  }
</script>
{% endblock %}
