.editor-header {
  position: sticky;
  z-index: 1;
  top: 0;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 16px 32px 0;
  border-bottom: 1px solid var(--divider);
  background: var(--surface);
}

.editor-header h1 {
  min-width: 0;
  font-size: 22px;
  line-height: 32px;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  margin-left: -12px;
}

.tabs a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 12px;
  border-bottom: 3px solid transparent;
  color: var(--secondary-text);
  font-weight: 600;
  text-decoration: none;
}

.tabs a:hover,
.tabs a[aria-current] {
  color: var(--text);
}

.tabs a[aria-current] {
  border-color: var(--accent);
}

.editor-body {
  display: flex;
  align-items: flex-start;
  gap: 32px;
  padding: 24px 32px;
}

.editor-tab {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 40px;
  min-width: 0;
  padding-bottom: 40px;
}

.item-list,
.item-list > ol {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.item-list > .button {
  justify-self: start;
}

.item-card {
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
}

.item-card:has(> .item-body) {
  border-color: var(--text);
}

.item-header {
  display: flex;
  align-items: center;
  padding-right: 8px;
}

.item-row > .item-header {
  align-items: flex-start;
  padding: 0;
}

.item-row > .item-header > .icon-button {
  margin-top: 25px;
}

.item-toggle {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: none;
  text-align: left;
}

.item-body {
  padding: 16px;
  border-top: 1px solid var(--divider);
}

textarea.expression {
  min-height: 44px;
}

textarea.template {
  min-height: 110px;
}

.builder {
  margin-top: 4px;
  padding: 12px;
  border-radius: 8px;
  background: var(--tone-neutral-background);
}

.builder > .button,
.builder > .choices {
  margin-top: 8px;
}

summary {
  font-weight: 600;
}

.translations table {
  table-layout: fixed;
}

.translations :is(td, th) {
  padding-inline: 12px 8px;
}

.translations textarea {
  min-height: 44px;
  resize: none;
}

.translations textarea:placeholder-shown {
  border-style: dashed;
  background: var(--accent-tint);
}

.problem-list {
  display: grid;
  gap: 8px;
}

.problem-list a {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  text-decoration: none;
}

.problem-list a:hover {
  border-color: var(--text);
}

.problem-list .icon:first-child {
  color: var(--error);
}

.preview {
  position: sticky;
  top: 137px;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 400px;
  max-height: calc(100vh - 161px);
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

.preview > .row {
  gap: 6px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--divider);
}

.preview > .row select {
  width: auto;
  min-height: 36px;
  padding: 4px 8px;
}

.preview > .notice {
  margin: 16px;
}

.preview-form,
.preview-document {
  padding: 16px;
  overflow-y: auto;
}

.preview-document iframe {
  width: 100%;
  aspect-ratio: 210 / 297;
  border: 1px solid var(--divider);
  border-radius: 8px;
}

.preview-document[aria-busy='true'] iframe {
  opacity: 0.5;
}

.fee {
  padding: 12px 16px;
}

.fee p {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.fee output {
  font-size: 22px;
  font-weight: 800;
}

@media (max-width: 1150px) {
  .editor-body {
    flex-direction: column;
    align-items: stretch;
  }

  .editor-header,
  .preview {
    position: static;
    width: auto;
    max-height: none;
  }
}
