.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 20px;
}

.fields > * {
  flex: 1 1 100%;
  min-width: 0;
}

.fields > .half {
  flex-basis: 16rem;
}

.fields h2 {
  border-top: 1px solid var(--border);
  font-size: 1.125rem;
  padding-top: 20px;
}

fieldset {
  border: 0;
  padding: 0;
}

label,
legend {
  display: block;
  font-weight: 600;
  padding: 0 0 4px;
}

input,
select,
textarea {
  background: var(--card);
  border: 1px solid var(--outline);
  border-radius: 12px;
  color: inherit;
  display: block;
  font: inherit;
  min-height: 48px;
  padding: 10px 12px;
  width: 100%;
}

input[type='color'] {
  cursor: pointer;
  padding: 4px 8px;
}

input[type='file'] {
  background: var(--tint);
  border-style: dashed;
  padding: 12px;
}

::file-selector-button {
  background: var(--card);
  border: 1px solid var(--navy);
  border-radius: 8px;
  color: var(--navy);
  font: inherit;
  margin-right: 12px;
  padding: 8px 12px;
}

input[autocomplete='one-time-code'] {
  font-size: 1.5rem;
  letter-spacing: 0.3em;
  text-align: center;
}

.choice {
  align-items: center;
  display: flex;
  font-weight: 400;
  gap: 12px;
  min-height: 48px;
  padding: 0;
}

.choice input {
  accent-color: var(--navy);
  flex: none;
  min-height: 24px;
  width: 24px;
}

.field > small,
.fault {
  margin-top: 4px;
}

[aria-invalid='true'] {
  --focus: var(--bad);
  border: 2px solid var(--bad);
}

.field > :focus-visible {
  outline-offset: -2px;
}

.fault {
  color: var(--bad);
  font-weight: 600;
}

.search {
  display: flex;
  gap: 12px;
  max-width: 32rem;
}

.button {
  align-items: center;
  background: var(--card);
  border: 1.5px solid var(--navy);
  border-radius: 12px;
  color: var(--navy);
  cursor: pointer;
  display: inline-flex;
  font: inherit;
  font-weight: 600;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  text-decoration: none;
}

.button:hover {
  background: var(--navy-pale);
}

.button:active {
  scale: 0.98;
}

.button.main {
  background: var(--gold);
  border-color: var(--gold);
  color: var(--navy-dark);
}

.button.main:hover {
  background: var(--gold-light);
}

.button.danger {
  background: var(--bad-pale);
  border-color: var(--bad);
  color: var(--bad);
}

[aria-busy='true'] button {
  cursor: progress;
  opacity: 0.6;
}

@media (width <= 30rem) {
  main .actions,
  main .actions form,
  main .actions .button {
    flex-grow: 1;
  }

  .actions form {
    display: flex;
  }
}
