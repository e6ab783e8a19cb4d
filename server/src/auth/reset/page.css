:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #151012);
  --surface: light-dark(#f7f2f1, #241c1f);
  --text: light-dark(#1f1519, #f8f1f2);
  --text-secondary: light-dark(#6e6166, #afa1a6);
  --primary: light-dark(#7a1232, #b02a54);
  --primary-text: light-dark(#7a1232, #ff9db6);
  --primary-surface: light-dark(#fae9ed, #3a1a25);
  --danger: light-dark(#c4281b, #ff8f84);
}

body {
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.4 Quicksand,
    ui-rounded,
    system-ui,
    sans-serif;
  margin: 0 auto;
  max-width: 400px;
  padding: 48px 20px;
}

header {
  color: var(--primary-text);
  font-size: 1.5rem;
  font-weight: 700;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  margin: 32px 0 8px;
}

p,
small {
  color: var(--text-secondary);
}

p {
  margin: 0 0 24px;
}

form {
  display: grid;
  gap: 8px;
}

label {
  font-weight: 700;
}

input {
  background: var(--surface);
  border: 2px solid transparent;
  border-radius: 14px;
  color: inherit;
  font: inherit;
  min-width: 0;
  padding: 14px 16px;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

[role='alert'] {
  color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

button,
a {
  border: 0;
  border-radius: 27px;
  cursor: pointer;
  display: block;
  font: inherit;
  font-weight: 700;
  margin-top: 16px;
  padding: 16px;
  text-align: center;
}

button {
  background: var(--primary);
  color: #ffffff;
}

a {
  background: var(--primary-surface);
  color: var(--primary-text);
  text-decoration: none;
}

button:active,
a:active {
  opacity: 0.8;
}
