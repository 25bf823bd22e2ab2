/* Colour variables come from app/applyTheme.ts. */

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: light dark;
  scroll-padding-block: 160px 40px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.5 'Noto Sans',
    'Noto Sans Devanagari',
    'Noto Sans Tamil',
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 28px;
  line-height: 38px;
  font-weight: 800;
}

h1:focus-visible {
  outline: none;
}

h2 {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 18px;
  font-weight: 800;
}

h2::before {
  content: '';
  flex: none;
  width: 4px;
  height: 18px;
  border-radius: 2px;
  background: var(--accent);
}

h3 {
  font-size: 16px;
  font-weight: 800;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  font-size: 12px;
  color: var(--secondary-text);
}

a {
  color: var(--link);
}

code,
.code {
  font:
    13px/21px ui-monospace,
    monospace;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.secondary-text {
  color: var(--secondary-text);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 18px/21px Ionicons;
}

/* Navy in both colour schemes. */
.panel {
  --text: var(--panel-text);
  --secondary-text: var(--panel-secondary-text);
  --surface: var(--panel-surface);
  --divider: var(--panel-divider);
  --link: var(--panel-link);
  --success: var(--panel-success);
  --accent-tint: var(--panel-divider);
  background: var(--inverse-surface);
  color: var(--text);
}

.tone-info {
  color: var(--tone-info-foreground);
  background: var(--tone-info-background);
}

.tone-attention {
  color: var(--tone-attention-foreground);
  background: var(--tone-attention-background);
}

.tone-success {
  color: var(--tone-success-foreground);
  background: var(--tone-success-background);
}

.tone-error {
  color: var(--tone-error-foreground);
  background: var(--tone-error-background);
}

.tone-neutral {
  color: var(--tone-neutral-foreground);
  background: var(--tone-neutral-background);
}

.tint-amber {
  color: var(--tint-amber-foreground);
  background: var(--tint-amber-background);
}

.tint-red {
  color: var(--tint-red-foreground);
  background: var(--tint-red-background);
}

.tint-blue {
  color: var(--tint-blue-foreground);
  background: var(--tint-blue-background);
}

.tint-green {
  color: var(--tint-green-foreground);
  background: var(--tint-green-background);
}

.tint-purple {
  color: var(--tint-purple-foreground);
  background: var(--tint-purple-background);
}
