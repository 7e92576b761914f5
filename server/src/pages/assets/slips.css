.slip {
  background: var(--card);
  border: 2px dashed var(--outline);
  border-radius: 16px;
  break-inside: avoid;
  font-size: 1.125rem;
  margin-bottom: 24px;
  max-width: 48rem;
  padding: 20px 24px;
}

.slip header {
  border-bottom: 2px solid var(--gold);
  padding-bottom: 8px;
}

.slip h2 {
  font-size: 1.5rem;
  line-height: 1.25;
}

.slip-keys {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-block: 8px;
}

.slip dl {
  flex: 1 1 14rem;
}

.slip dl div {
  align-items: baseline;
  display: flex;
  flex-wrap: wrap;
  padding-block: 4px;
}

.slip dt {
  color: var(--text);
  flex: 0 1 13rem;
  font-size: inherit;
}

.slip dd {
  font-size: 1.5rem;
}

.slip ol {
  line-height: 1.4;
  margin-bottom: 8px;
  padding-left: 1.5em;
}

.slip li + li {
  margin-top: 4px;
}

.slip li::marker {
  font-weight: 600;
}

@page {
  margin: 12mm;
}

@media print {
  .slip {
    font-size: 14pt;
    margin-bottom: 4mm;
    max-width: none;
    padding: 4mm 6mm;
  }

  .slip h2,
  .slip dd {
    font-size: 18pt;
  }

  .slip dt {
    flex-basis: 60mm;
  }
}
