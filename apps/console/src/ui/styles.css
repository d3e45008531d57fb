@import '@mantine/core/styles.layer.css';
@import '@mantine/dates/styles.layer.css';
@import '@mantine/dropzone/styles.layer.css';
@import '@mantine/notifications/styles.layer.css';

html {
  /* Keeps a focused row clear of the sticky table header and pager. */
  scroll-padding-block: 6rem 4rem;
}

body {
  background: var(--color-background);
  font-size: var(--mantine-font-size-sm);
}

b {
  font-weight: 600;
}

.mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--color-outline);
}

header :focus-visible {
  outline-color: white;
}

.staff-identity {
  max-width: 20rem;
  padding-inline: var(--mantine-spacing-sm);
  text-align: right;
}

.menu-item {
  border-radius: var(--mantine-radius-default);
  font-weight: 600;
}

/* Text that a patient typed keeps its line breaks, and a long word cannot widen the page. */
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.panel {
  /* Unlike hidden, clip creates no scroll container, so sticky parts follow the page. */
  overflow: clip;
}

.panel-header {
  min-height: 2.75rem;
  padding: 0.25rem var(--mantine-spacing-md);
  border-bottom: 1px solid var(--color-divider);
}

.data-table {
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;

  & thead th {
    color: var(--mantine-color-dimmed);
    font-size: 0.8125rem;
    font-weight: 600;
  }

  & tbody tr {
    position: relative;
  }

  & :is(th, td):first-child {
    padding-left: var(--mantine-spacing-md);
  }

  & :is(th, td):last-child {
    padding-right: var(--mantine-spacing-md);
  }
}

.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.pager {
  position: sticky;
  bottom: 0;
  padding: 0.5rem var(--mantine-spacing-md);
  border-top: 1px solid var(--color-divider);
  background: var(--mantine-color-white);
}

.query-content[inert] {
  opacity: 0.5;
  transition: opacity 150ms 150ms;
}

.detail-list {
  display: grid;
  grid-template-columns: 9rem minmax(0, 1fr);
  gap: 0.375rem var(--mantine-spacing-md);
  margin: 0;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);

  & dt {
    color: var(--mantine-color-dimmed);
  }

  & dd {
    margin: 0;
  }
}

.select-dropdown {
  min-width: fit-content;
}

.select-options {
  max-width: 36rem;
  max-height: 18rem;
  overflow-y: auto;
}

.dropzone {
  border-color: var(--color-outline);
}

.sticky-column {
  position: sticky;
  top: calc(var(--app-shell-header-height) + var(--mantine-spacing-sm));
}

.image-viewer {
  container-type: size;
  height: calc(100vh - 13.25rem);
  min-height: 20rem;
  overflow: auto;
  background: var(--mantine-color-gray-2);

  /* A square, so that the image fits it in every rotation. */
  & img {
    display: block;
    width: calc(var(--zoom) * 100cqmin);
    height: calc(var(--zoom) * 100cqmin);
    margin: auto;
    object-fit: contain;
  }
}
