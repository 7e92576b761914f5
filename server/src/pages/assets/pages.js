/* global document, window */
for (const button of document.querySelectorAll('[data-print]')) {
  button.addEventListener('click', () => window.print());
}

// A double click must not publish twice.
for (const form of document.querySelectorAll('form[method=post]')) {
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) event.preventDefault();
    form.setAttribute('aria-busy', 'true');
  });
  const allowAgain = () => form.removeAttribute('aria-busy');
  form.addEventListener('input', allowAgain);
  window.addEventListener('pageshow', allowAgain);
}
