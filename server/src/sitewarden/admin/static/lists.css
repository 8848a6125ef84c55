.card.list {
  padding: 0;
  overflow: hidden;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  padding: 20px 24px;
}

.filters .field {
  flex: 1 1 130px;
  max-width: 300px;
}

.filters .field.search {
  flex: 2 1 220px;
  max-width: 400px;
}

.table-scroller {
  overflow-x: auto;
  border-bottom: 1px solid var(--border);
}

.table-scroller:first-child {
  padding-top: 10px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 10px 12px;
  text-align: left;
}

:is(th, td):first-child {
  padding-left: 24px;
}

:is(th, td):last-child {
  padding-right: 24px;
}

th {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

th a {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: var(--control-height);
  margin-block: -10px;
}

th a:hover,
th[aria-sort] {
  color: var(--accent-text);
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

.list tbody tr {
  height: 60px;
}

tr:has(.row-link):hover {
  background: var(--surface-muted);
}

.compact :is(th, td) {
  padding: 8px 0;
  font-size: 0.875rem;
}

.cell-text {
  display: block;
  max-width: 24rem;
}

/* A row that opens a form, where its text is shown in full, shortens long text. */
tr:has(.row-link) .cell-text {
  display: -webkit-box;
  max-width: 18rem;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.row-link {
  display: block;
  min-width: 9rem;
  font-weight: 600;
}

/* Extends the link over the whole row. */
.row-link::after {
  content: "";
  position: absolute;
  inset: 0;
}

.control-cell {
  position: relative;
  z-index: 1;
  width: 56px;
  min-width: 56px;
}

.control-cell label {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  padding-left: 24px;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 14px 24px;
}

.pagination p {
  margin-right: auto;
}
