.card,
.facts,
.empty-state,
table {
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
}

.card {
  padding: 12px;
}

.feature-card {
  padding: 24px;
  border-radius: 16px;
  font-size: 16px;
  line-height: 2;
}

table {
  width: 100%;
  border-spacing: 0;
}

th {
  padding: 12px 16px;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
  text-align: left;
}

td {
  height: 60px;
  padding: 8px 16px;
  border-top: 1px solid var(--divider);
}

td code {
  overflow-wrap: anywhere;
}

.table-actions {
  display: flex;
  justify-content: flex-end;
  gap: 4px;
}

.title-link {
  color: var(--text);
  font-size: 15px;
  font-weight: 600;
  text-decoration: none;
}

.title-link:hover {
  text-decoration: underline;
}

.facts div {
  display: grid;
  grid-template-columns: 1fr 2fr;
  padding: 16px 20px;
}

.facts div + div {
  border-top: 1px solid var(--divider);
}

.facts dt {
  color: var(--secondary-text);
}

.facts dd {
  min-width: 0;
  font-weight: 600;
}

.tinted-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 10px;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 25px;
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.badge .icon::before {
  font-size: 14px;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
}

.notice a {
  color: inherit;
  font-weight: 600;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 56px 24px;
  text-align: center;
}

.empty-state strong {
  font-size: 18px;
  font-weight: 800;
}

.empty-state p {
  max-width: 460px;
  color: var(--secondary-text);
}

.empty-list {
  padding: 16px;
  border: 1px dashed var(--input-border);
  border-radius: 12px;
  color: var(--secondary-text);
}

.skeleton {
  display: grid;
  gap: 12px;
}

.skeleton div {
  height: 56px;
  border-radius: 12px;
  background: var(--divider);
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 1s infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}

.toast {
  position: fixed;
  z-index: 2;
  bottom: 24px;
  left: 50%;
  display: flex;
  gap: 8px;
  padding: 12px 20px;
  border-radius: 12px;
  box-shadow: var(--shadow);
  font-weight: 600;
  translate: -50%;
}

.toast .icon {
  color: var(--success);
}

dialog {
  width: 560px;
  margin: auto;
  padding: 28px;
  border: 1px solid var(--divider);
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
}

dialog:has(.item-list) {
  width: 820px;
}

dialog::backdrop {
  background: var(--scrim);
  opacity: 0.6;
}
