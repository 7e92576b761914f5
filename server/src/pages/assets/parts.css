.card {
  background: var(--card);
  border: 1px solid var(--border);
  border-radius: 16px;
  box-shadow: var(--shadow);
  padding: 24px;
}

.narrow {
  max-width: 44rem;
}

.prose {
  white-space: pre-line;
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

.pill,
.banner {
  background: var(--navy-pale);
  color: var(--navy-dark);
}

.pill {
  border-radius: 12px;
  display: inline-block;
  font-size: 0.875rem;
  font-weight: 600;
  padding: 2px 12px;
}

.banner {
  border: 1px solid;
  border-radius: 12px;
  padding: 12px 16px;
}

.banner ul {
  margin-top: 4px;
  padding-left: 20px;
}

.good {
  background: var(--good-pale);
  color: var(--good);
}

.warn {
  background: var(--warn-pale);
  color: var(--warn);
}

.bad {
  background: var(--bad-pale);
  color: var(--bad);
}

.empty {
  justify-items: center;
  padding-block: 48px;
  text-align: center;
}

.empty p {
  color: var(--secondary);
  max-width: 32rem;
}

.facts,
.totals {
  display: grid;
  gap: 16px 24px;
  grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr));
}

dt {
  color: var(--secondary);
  font-size: 0.875rem;
}

.totals {
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(6.5rem, 1fr));
}

.totals div {
  background: var(--navy-pale);
  border-radius: 16px;
  padding: 12px 16px;
}

.totals dd {
  color: var(--navy-dark);
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 1.2;
}

.steps {
  counter-reset: step;
  padding-block: 8px;
}

.steps li {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
  padding-block: 16px;
}

.steps li + li {
  border-top: 1px solid var(--border);
}

.steps li::before {
  background: var(--navy);
  border-radius: 50%;
  color: var(--card);
  content: counter(step);
  counter-increment: step;
  font-weight: 600;
  line-height: 2.5rem;
  text-align: center;
  width: 2.5rem;
}

.steps p {
  flex: 1 1 10rem;
}

.codes {
  display: grid;
  font-size: 1.125rem;
  gap: 8px 24px;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
  list-style: none;
}

.centred {
  justify-items: center;
  text-align: center;
}

.crest {
  margin-right: auto;
  object-fit: contain;
}

@media print {
  .card {
    border: 0;
    box-shadow: none;
    padding: 0;
  }

  .totals div {
    border: 1px solid var(--outline);
  }
}
