.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  gap: 28px;
  padding: 16px 28px 16px 16px;
}

.sidebar {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: calc(100vh - 32px);
  padding: 18px 12px 12px;
  overflow-y: auto;
  border-radius: 28px;
  background: var(--menu);
  color: var(--on-fill);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.1875rem;
  font-weight: 700;
  line-height: 1.2;
}

.sidebar .brand {
  padding-inline: 6px;
}

.brand img {
  width: 48px;
  height: 48px;
  border-radius: var(--control-radius);
}

.brand small {
  display: block;
  font-size: 0.8125rem;
  font-weight: 500;
  opacity: 0.8;
}

.menu {
  display: flex;
  flex-direction: column;
}

.menu-item {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: none;
  color: var(--menu-inactive);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

.menu-item:hover {
  color: var(--on-fill);
}

.menu-item[aria-current] {
  background: var(--menu-indicator);
  color: var(--on-fill);
}

.account {
  margin-top: auto;
  border-top: 1px solid var(--menu-indicator);
}

.account p {
  width: 100%;
  padding: 14px 16px 4px;
  color: var(--menu-inactive);
  font-size: 0.8125rem;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1400px;
  padding-block: 14px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.standalone {
  justify-content: center;
  min-height: 100vh;
  margin: auto;
  padding: 16px 16px 10vh;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.narrow {
  max-width: 440px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 352px;
  align-items: start;
  gap: 16px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;
}

@media screen and (width < 1200px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media screen and (width < 860px) {
  .shell {
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding: 12px;
  }

  .sidebar {
    position: static;
    height: auto;
    gap: 8px;
  }

  .menu {
    flex-flow: row wrap;
  }

  .menu-item {
    gap: 8px;
    padding: 0 12px;
  }

  .account p {
    display: none;
  }
}
