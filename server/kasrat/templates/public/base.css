:root {
  color-scheme: dark;
  --screen: #0e0c0c;
  --card: #1d1a19;
  --raised: #2a2624;
  --line: #38322f;
  --text: #ffffff;
  --text-secondary: #bdb6b0;
  --accent-fill: #c2481c;
  --accent-text: #ff8f63;
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  max-width: 40rem;
  margin: 0 auto;
  padding: 24px 16px;
  background: linear-gradient(#86261480, #8626141f 280px, #86261400 560px)
    no-repeat var(--screen);
  color: var(--text-secondary);
  font-family: Manrope, system-ui, sans-serif;
  font-weight: 500;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1,
h2,
strong {
  color: var(--text);
}

h1 {
  margin: 32px 0 8px;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
}

h2 {
  margin: 28px 0 8px;
  font-size: 1.0625rem;
}

p,
ol,
ul {
  margin: 0 0 12px;
}

ol,
ul {
  padding-left: 22px;
}

li + li {
  margin-top: 6px;
}

a {
  color: var(--accent-text);
}

footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 24px;
  border-top: 1px solid var(--line);
  font-size: 0.8125rem;
}

footer a {
  padding: 14px 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 800;
}

.brand svg {
  width: 40px;
  height: 40px;
}

.card {
  margin: 12px 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  padding: 0 20px;
  border: 0;
  border-radius: 26px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  background: var(--accent-fill);
}

.button:active {
  opacity: 0.8;
}

.button[hidden] {
  display: none;
}
