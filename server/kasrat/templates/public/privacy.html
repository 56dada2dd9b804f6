{% extends "public/base.html" %}
{% block title %}Privacy notice{% endblock %}
{% block content %}
<h1>Privacy notice</h1>
<p>Your data is used only for your training and coaching. We do not sell it, use it for ads, or track you across other apps. Kasrat is for adults, 18 and over.</p>

<h2>What we keep</h2>
<ul>
  <li>Your name, and the phone number or e-mail address that you sign in with.</li>
  <li>Your intake: goal, birth date, height, weight, sex, injuries, diet, allergies and health answers.</li>
  <li>Your plans, workouts, notes, check-ins, and any photos that you add. Photos lose their location and camera details.</li>
  <li>If you coach: your clients, notes, schedule, and the plan that you bought.</li>
</ul>

<h2>Who sees it</h2>
<ul>
  <li><strong>Your coach</strong>, if you connect one, sees your intake, 1RMs, workouts and measurements. They do not see photos or notes from before you connected. After you disconnect, they get nothing new and no photos.</li>
  <li><strong>An AI model</strong> gets your training answers to draft a program, only if you allow it. It never gets your name or contact details.</li>
  <li><strong>Our e-mail or SMS provider</strong> gets your address or number, to deliver your sign-in code.</li>
</ul>

<h2>Your choices</h2>
<p>In Profile you can correct your details, turn AI drafting off, disconnect your coach, export all your data, and delete your account. You can also <a href="/delete-account">delete it here</a>, without the app. We keep your data until you delete it.</p>

<h2>Not medical advice</h2>
<p>Kasrat is not a medical device, and its plans are advisory. Talk to a doctor before you start, and stop if something hurts.</p>
{% if support_email %}
<h2>Questions and complaints</h2>
<p>Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endif %}
{% endblock %}
