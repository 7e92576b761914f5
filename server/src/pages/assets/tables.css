.table {
  overflow-x: auto;
  padding: 0;
}

.caption {
  break-after: avoid;
  margin-bottom: -12px;
}

table {
  border-collapse: collapse;
  width: 100%;
}

th,
td {
  max-width: 18rem;
  padding: 12px 16px;
  text-align: left;
}

thead th {
  background: var(--tint);
  border-bottom: 1px solid var(--gold);
  color: var(--navy-dark);
  font-size: 0.875rem;
}

tbody tr + tr {
  border-top: 1px solid var(--border);
}

tbody tr.under {
  border-top-style: dashed;
}

.under th {
  font-weight: 400;
  padding-left: 40px;
}

.links {
  padding-block: 0;
  text-align: right;
  white-space: nowrap;
}

.links a {
  display: inline-block;
  padding: 12px 0 12px 12px;
}

.links .danger {
  color: var(--bad);
}

@media screen and (max-width: 44rem) {
  thead,
  td:empty {
    display: none;
  }

  table,
  tbody,
  tr,
  th {
    display: block;
  }

  tr {
    padding: 12px 16px;
  }

  tr.under {
    padding-left: 40px;
  }

  th,
  td,
  .under th {
    max-width: none;
    padding: 2px 0;
  }

  td {
    align-items: baseline;
    display: grid;
    gap: 8px;
    grid-template-columns: 4.5rem minmax(0, 1fr);
  }

  td[data-label]::before {
    color: var(--secondary);
    content: attr(data-label);
    font-size: 0.875rem;
  }

  .links {
    display: flex;
    flex-wrap: wrap;
    gap: 0 20px;
  }

  .links a {
    padding-left: 0;
  }
}

@media print {
  .table small {
    display: inline;
  }

  .caption {
    margin-bottom: 4px;
  }

  .table {
    border-radius: 0;
    overflow: visible;
  }

  tr {
    break-inside: avoid;
  }

  th,
  td {
    padding: 4px 8px;
  }

  .links {
    display: none;
  }
}
