.masthead {
  --focus: var(--gold);
  background: linear-gradient(135deg, var(--navy), var(--navy-dark));
  border-radius: 0 0 20px 20px;
  color: var(--card);
}

.masthead > div,
.frame {
  margin-inline: auto;
  max-width: 78rem;
  padding: 16px 20px;
}

.masthead > div {
  align-items: center;
  display: flex;
  gap: 12px;
}

.masthead img {
  background: var(--card);
  border: 2px solid var(--gold);
  border-radius: 50%;
  flex: none;
  object-fit: contain;
}

.masthead p {
  flex: 1;
  font-size: 1.125rem;
  line-height: 1.3;
  min-width: 0;
}

.masthead small {
  color: var(--navy-pale);
}

.masthead .button,
.masthead .button:hover {
  background: none;
  border-color: var(--navy-pale);
  color: inherit;
  padding-inline: 12px;
}

.skip:not(:focus),
.unseen {
  clip-path: inset(50%);
  height: 1px;
  overflow: hidden;
  position: absolute;
  white-space: nowrap;
  width: 1px;
}

.frame {
  align-items: start;
  display: grid;
  gap: 32px;
  grid-template-columns: 11rem minmax(0, 1fr);
  padding-block: 32px;
}

.frame.alone {
  grid-template-columns: minmax(0, 1fr);
  max-width: 34rem;
}

.sections {
  border: 0;
}

.sections a {
  display: block;
}

.sections small {
  border-top: 1px solid var(--border);
  margin-block: 8px;
  padding-top: 12px;
}

.sections a,
.tabs a {
  border-radius: 12px;
  color: var(--text);
  padding: 10px 16px;
  text-decoration: none;
}

.sections a:hover,
.tabs a:hover {
  background: var(--navy-pale);
}

.sections a[aria-current],
.tabs a[aria-current] {
  background: var(--navy);
  color: var(--card);
  font-weight: 600;
}

main,
.stack {
  display: grid;
  gap: 24px;
  grid-template-columns: minmax(0, 1fr);
}

.stack {
  gap: 12px;
}

.heading,
.actions,
.tabs {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.heading > :first-child {
  flex: 1 1 18rem;
  min-width: 0;
}

.heading p {
  color: var(--secondary);
  margin-top: 4px;
  max-width: 44rem;
}

.back {
  justify-self: start;
  margin-block: -12px -24px;
  max-width: 100%;
  padding-block: 12px;
}

/* In a wide window the menu always stands beside the page. */
@media screen and (width > 64rem) {
  .sections {
    background: none;
    display: block;
    overflow: visible;
    padding: 0;
    position: static;
    width: auto;
  }

  .masthead .button {
    display: none;
  }
}

@media screen and (width <= 64rem) {
  .frame {
    grid-template-columns: minmax(0, 1fr);
    padding-top: 20px;
  }

  .masthead small {
    display: none;
  }

  .sections {
    border-radius: 20px;
    inset: 12px 12px auto auto;
    max-height: calc(100dvh - 24px);
    padding: 12px;
    width: 15rem;
  }

  .sections::backdrop {
    background: rgb(0 0 0 / 40%);
  }
}

@media print {
  :root {
    font-size: 10.5pt;
  }

  .masthead,
  .sections,
  .tabs,
  .back,
  .actions,
  .screen-only {
    display: none !important;
  }

  .frame,
  main,
  .stack {
    display: block;
    padding: 0;
  }

  main > * {
    margin-bottom: 16px;
  }
}
