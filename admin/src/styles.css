body {
  font-variant-numeric: tabular-nums;
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

.mantine-Input-input:not(:disabled) {
  background-color: var(--console-page);
}

.mantine-Checkbox-input:not(:checked, [data-indeterminate]),
.mantine-Radio-radio:not(:checked),
.mantine-Timeline-itemBullet:not([data-active]) {
  border-color: var(--mantine-color-dark-3);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
}

.mantine-Modal-content,
.mantine-Modal-header,
.mantine-Drawer-content,
.mantine-Drawer-header {
  background-color: var(--console-card);
}

.mantine-Modal-content {
  border: 1px solid var(--console-border);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: 1.125rem;
  font-weight: 700;
}

.mantine-Badge-root {
  letter-spacing: 0;
  text-transform: none;
}

/* Cairo's Arabic letters rise and fall past Mantine's one-line boxes. */
.mantine-Button-label,
.mantine-Badge-label {
  line-height: 1.8;
  text-box-trim: none;
}

/* A label that holds somebody's long name ends in an ellipsis, where Mantine would cut both ends. */
.mantine-Button-label > bdi {
  overflow: hidden;
  text-overflow: ellipsis;
}

.mantine-Table-th {
  color: var(--console-muted);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.mantine-Table-tr .short {
  white-space: nowrap;
}

.mantine-Table-td .mantine-Button-root {
  min-width: max-content;
}

.mantine-Table-thead {
  background-color: color-mix(in srgb, var(--console-page) 55%, var(--console-card));
}

/* Digits keep their order in Arabic, but line up with the rest of the form. */
[dir='rtl'] [dir='ltr'] > input {
  text-align: right;
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-group {
  background-color: var(--console-card);
}

.maplibregl-ctrl-group .maplibregl-ctrl-icon {
  filter: invert(1);
}

.maplibregl-ctrl-group button + button {
  border-top-color: var(--console-border);
}

.map-pin {
  display: grid;
  width: 28px;
  height: 28px;
  place-items: center;
  border: 3px solid var(--console-text);
  border-radius: 50%;
  color: var(--console-sidebar);
  font:
    800 12px / 1 Cairo,
    sans-serif;
}

.sidebar-link {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 12px;
  border: 1px solid transparent;
  border-radius: 12px;
  color: var(--mantine-color-dark-1);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.sidebar-link:hover {
  background-color: var(--console-page);
}

.sidebar-link.active {
  border-color: var(--console-border);
  background-color: var(--console-card);
  color: var(--mantine-color-blue-4);
}

.next-step {
  display: block;
  margin-bottom: 0.5rem;
  padding: 0.5rem 0.75rem 0.75rem;
  border: 1px solid var(--console-primary);
  border-radius: 12px;
  background-color: color-mix(in srgb, var(--console-primary) 14%, transparent);
  color: inherit;
  text-decoration: none;
}

.next-step:hover {
  background-color: color-mix(in srgb, var(--console-primary) 24%, transparent);
}

.sidebar-foot {
  border-top: 1px solid var(--console-border);
}

.form-foot {
  position: sticky;
  z-index: 1;
  bottom: 0;
  margin-block: -0.5rem calc(-1 * var(--app-shell-padding));
  padding-block: 0.75rem;
  border-top: 1px solid var(--console-border);
  background-color: var(--console-page);
}

.skip-link {
  position: fixed;
  z-index: 1000;
  top: 8px;
  inset-inline-start: 8px;
}

.skip-link:not(:focus) {
  top: -100px;
}

.calendar-day {
  display: flex;
  min-height: 76px;
  flex-direction: column;
  gap: 2px;
  padding: 4px 6px;
  border: 1px solid transparent;
  border-radius: 8px;
  background-color: var(--console-page);
}

.calendar-day:disabled {
  cursor: default;
}

.calendar-day:enabled:hover,
.calendar-day[aria-current] {
  border-color: var(--mantine-color-blue-5);
}

.calendar-day > [title] {
  overflow: hidden;
  width: 100%;
  padding: 0 4px;
  border-radius: 4px;
  font-size: 0.6875rem;
  text-align: start;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* The figures of a row stay level when one label wraps. */
.stat-card {
  display: grid;
  grid-row: span 3;
  grid-template-rows: subgrid;
  row-gap: 0;
}

.board-row {
  padding-inline: 16px;
  border-bottom: 1px solid var(--console-border);
}

.board-row[role='listitem']:hover,
.board-filter:hover {
  background-color: var(--mantine-color-dark-5);
}

.board-filter {
  padding: 8px 16px;
  border: 1px solid var(--console-border);
  border-radius: 16px;
  background-color: var(--console-card);
  text-align: start;
}

.board-filter[aria-pressed='true'] {
  border-color: var(--mantine-color-blue-5);
  box-shadow: inset 0 0 0 1px var(--mantine-color-blue-5);
}
