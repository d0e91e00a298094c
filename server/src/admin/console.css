:root {
  color-scheme: light dark;
  --background: light-dark(#fff8f5, #170d18);
  --surface: light-dark(#ffffff, #241626);
  --surface-variant: light-dark(#f8ebec, #332236);
  --on-surface: light-dark(#26121f, #fbeff4);
  --on-surface-variant: light-dark(#6b5563, #c7b1c0);
  --primary: light-dark(#c81e55, #ff7a9c);
  --on-primary: light-dark(#ffffff, #3a0618);
  --primary-container: light-dark(#ffe0e7, #5a1730);
  --success: light-dark(#0b7560, #5fe0bc);
  --error: light-dark(#b3261e, #ffb4ab);
  --outline: light-dark(#957f8c, #907b8d);
  --outline-variant: light-dark(#ead9de, #423046);
}

* {
  box-sizing: border-box;
}

body,
h1,
h2,
h3,
h4,
p,
ul,
ol,
dl,
dd,
blockquote {
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 2rem;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--primary);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

/* Layout */

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
  min-height: 72px;
  padding: 12px 24px;
  border-bottom: 1px solid var(--outline-variant);
  background: var(--surface);
  & form {
    margin-inline-start: auto;
  }
}

.brand {
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 800;
}

main {
  max-width: 72rem;
  margin: 0 auto;
  padding: 32px 24px 64px;
  &.narrow {
    max-width: 30rem;
  }
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  &.bottom-aligned {
    align-items: end;
  }
  &.spread {
    justify-content: space-between;
  }
}

@media (width >= 60rem) {
  .with-sidebar {
    grid-template-columns: 24rem minmax(0, 1fr);
    gap: 24px;
  }
}

.card {
  padding: 24px;
  border: 1px solid var(--outline-variant);
  border-radius: 20px;
  background: var(--surface);
  color: inherit;
  overflow-x: auto;
}

dialog {
  width: min(28rem, 90vw);
  &::backdrop {
    background: rgb(23 13 24 / 60%);
  }
}

/* Text */

.muted,
dt,
th {
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}

.nowrap {
  white-space: nowrap;
}

.capitalized {
  text-transform: capitalize;
}

.error {
  color: var(--error);
}

.notice {
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 12px;
  background: var(--surface);
  color: var(--success);
  font-weight: 600;
}

.badge {
  display: inline-block;
  padding: 2px 12px;
  border-radius: 999px;
  background: var(--surface-variant);
  color: var(--on-surface);
  font-size: 0.875rem;
  font-weight: 600;
  vertical-align: middle;
  white-space: nowrap;
  &.success {
    color: var(--success);
  }

  &.danger {
    background: var(--error);
    color: var(--on-primary);
  }
}

dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: baseline;
  gap: 8px 16px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 16px 12px 0;
  text-align: start;
}

td {
  border-top: 1px solid var(--outline-variant);
}

/* Controls */

button,
.button,
nav a {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: 999px;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  &:active {
    opacity: 0.7;
  }
}

button,
.button {
  background: var(--primary);
  color: var(--on-primary);
  &.danger {
    background: var(--error);
  }

  &.outlined {
    border-color: var(--outline);
    background: none;
    color: var(--on-surface);
  }

  &.outlined.danger {
    color: var(--error);
  }
}

nav a {
  color: var(--on-surface);
  &:hover,
  &[aria-current] {
    background: var(--primary-container);
  }
}

label {
  display: grid;
  gap: 4px;
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}

input,
select {
  min-width: 0;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: var(--on-surface);
  font:
    1rem system-ui,
    sans-serif;
}

.row-link {
  display: inline-block;
  min-width: 48px;
  padding-block: 14px;
}

summary {
  padding-block: 13px;
  font-weight: 600;
  cursor: pointer;
}

/* Reports and their evidence */

.member-text {
  white-space: pre-wrap;
}

.excerpt {
  max-width: 28rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

blockquote {
  padding-inline-start: 16px;
  border-inline-start: 4px solid var(--primary);
}

.photo {
  display: block;
  width: 100%;
  max-width: 12rem;
  border-radius: 12px;
  background: var(--surface-variant);
  max-height: 20rem;
  object-fit: contain;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr));
  gap: 12px;
  & > div {
    display: grid;
    align-content: space-between;
    gap: 8px;
  }

  & > div > button {
    padding: 0;
  }
}

.transcript {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  list-style: none;
  & li {
    justify-self: end;
    max-width: 85%;
    padding: 8px 16px;
    border: 1px solid var(--outline-variant);
    border-radius: 20px;
  }

  & .from-target {
    justify-self: start;
    background: var(--surface-variant);
  }
}

/* Phones */

@media (width < 40rem) {
  .site-header {
    column-gap: 8px;
    padding-inline: 16px;

    & .brand {
      width: 100%;
    }

    & nav a {
      margin-inline-start: -12px;
    }

    & .muted {
      display: none;
    }
  }

  main,
  .card {
    padding: 16px;
  }

  nav a {
    padding-inline: 12px;
  }

  [role='search'] label {
    flex: 1;
  }

  /* Each row wraps, so the queue needs no horizontal scrolling. */
  thead {
    display: none;
  }

  tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: 12px;

    & + tr {
      margin-top: 12px;
      border-top: 1px solid var(--outline-variant);
    }
  }

  td {
    padding: 0;
    border: 0;

    &:has(.excerpt) {
      width: 100%;
    }
  }
}
