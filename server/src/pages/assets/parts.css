.card {
  background: var(--card);
  border: 1px solid var(--border);
  border-radius: 16px;
  box-shadow: var(--shadow);
  padding: clamp(16px, 4vw, 24px);
}

.card.stack:not(.empty) {
  gap: 20px;
}

.narrow {
  max-width: 44rem;
}

.prose {
  white-space: pre-line;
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
  white-space: nowrap;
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
  grid-template-columns: repeat(auto-fill, minmax(min(12.5rem, 100%), 1fr));
}

dt {
  color: var(--secondary);
  font-size: 0.875rem;
}

.totals {
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(5.25rem, 1fr));
}

.totals div {
  background: var(--navy-pale);
  border-radius: 16px;
  padding: 12px 0;
  text-align: center;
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
  border-radius: 50%;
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
