.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.row.end {
  justify-content: flex-end;
}

.grow {
  flex: 1;
  min-width: 0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}

.indented {
  margin-left: 9px;
  padding-left: 20px;
  border-left: 2px solid var(--divider);
}

.shell {
  display: grid;
  grid-template-columns: 224px minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(
    to right,
    var(--inverse-surface) 224px,
    var(--background) 224px
  );
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 20px 16px;
  overflow-y: auto;
}

.sidebar nav {
  flex: 1;
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  color: var(--secondary-text);
  font-weight: 600;
  text-decoration: none;
}

.sidebar nav a:hover {
  background: var(--divider);
}

.sidebar nav a[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}

.tenant-name {
  padding: 8px 12px 0;
  color: var(--link);
  font-weight: 600;
}

.account {
  padding: 12px 4px 0;
  border-top: 1px solid var(--divider);
}

.logo {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 20px;
  font-weight: 800;
}

.logo svg {
  width: 40px;
  fill: var(--accent);
}

.logo .sheet {
  fill: var(--on-accent);
}

.logo .tick {
  fill: none;
  stroke: var(--accent);
  stroke-width: 2.4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 32px;
  max-width: 1240px;
  margin: 0 auto;
  padding: 32px 40px;
}

.sign-in {
  display: grid;
  grid-template-columns: 5fr 6fr;
  min-height: 100vh;
  background: var(--surface);
}

.sign-in header {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 32px;
  padding: 48px 48px 0;
  font-size: 16px;
}

.sign-in main {
  align-self: center;
  justify-self: center;
  width: min(440px, 100%);
  padding: 32px 20px;
}

.headline {
  margin-bottom: 12px;
  font-size: 40px;
  line-height: 1.25;
  font-weight: 800;
}

.building {
  align-self: flex-end;
  width: min(320px, 100%);
  fill: var(--divider);
}

.building circle {
  fill: var(--accent);
}

@media (max-width: 800px) {
  .shell,
  .sign-in {
    display: block;
    background: var(--background);
  }

  .sidebar {
    position: static;
    height: auto;
  }

  .sidebar nav,
  .row {
    display: flex;
    flex-wrap: wrap;
  }

  .page {
    padding: 20px;
    overflow-x: auto;
  }

  .building {
    display: none;
  }

  .sign-in header {
    padding: 20px;
  }
}
