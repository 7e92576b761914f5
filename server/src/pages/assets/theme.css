:root {
  --navy: #1c467c;
  --navy-dark: #152f5c;
  --navy-pale: #e8eef7;
  --gold: #d4af37;
  --gold-light: #e2c45f;
  --page: #f8f9fb;
  --card: #ffffff;
  --tint: #f0f4f9;
  --border: #e5e7eb;
  --outline: #80868f;
  --text: #1a1d23;
  --secondary: #5f6368;
  --bad: #b91c1c;
  --bad-pale: #fdecec;
  --good: #046c4e;
  --good-pale: #e2f6ee;
  --warn: #8a4b06;
  --warn-pale: #fef3dd;
  --shadow: 0 2px 4px rgb(0 0 0 / 8%);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  color: var(--navy-dark);
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  color: var(--navy-dark);
  font-size: 1.25rem;
}

h1,
h2,
strong,
th {
  font-weight: 600;
}

a {
  color: var(--navy);
  text-underline-offset: 0.2em;
}

code {
  font-family: ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace;
  font-weight: 600;
  overflow-wrap: anywhere;
}

small {
  color: var(--secondary);
  display: block;
  font-size: 0.875rem;
  font-weight: 400;
}

:focus-visible {
  outline: 3px solid var(--focus, var(--navy));
  outline-offset: 2px;
}

@media print {
  body {
    background: none;
  }
}
