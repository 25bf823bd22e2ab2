button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary,
.choice {
  cursor: pointer;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 800;
}

.button.text {
  padding: 0 8px;
  border-color: transparent;
  background: none;
  color: var(--link);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--secondary-text);
}

.button:not(.primary):hover,
.icon-button:hover,
.chip:hover {
  background: var(--accent-tint);
}

.button.primary:hover,
.button:active,
.icon-button:active {
  filter: brightness(0.94);
}

button:disabled,
.icon-button[aria-disabled='true'] {
  opacity: 0.5;
  cursor: default;
}

.spinner {
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--surface);
}

select {
  text-overflow: ellipsis;
}

textarea {
  min-height: 68px;
  field-sizing: content;
  resize: vertical;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

input:disabled,
select:disabled {
  border-color: var(--divider);
  background: var(--tone-neutral-background);
  opacity: 1;
}

::placeholder {
  color: var(--placeholder);
}

[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

input[type='checkbox'] {
  flex: none;
  width: 20px;
  height: 20px;
  min-height: 0;
  accent-color: var(--text);
}

input[type='checkbox']:focus-visible {
  outline-offset: 2px;
}

input[type='file'] {
  padding: 6px;
  border-style: dashed;
}

::file-selector-button {
  margin-right: 12px;
  padding: 5px 12px;
  border: 0;
  border-radius: 6px;
  background: var(--tone-neutral-background);
  color: var(--text);
  font: inherit;
  font-weight: 600;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend,
.checkbox label {
  padding: 0;
  font-weight: 600;
}

.field > legend {
  margin-bottom: 4px;
}

.checkbox {
  display: flex;
  gap: 10px;
}

.error-text {
  display: flex;
  gap: 6px;
  color: var(--error);
  font-size: 13px;
  font-weight: 600;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choice,
.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
  padding: 4px 12px;
  border: 1px solid var(--divider);
  border-radius: 8px;
  background: var(--surface);
}

.choice {
  min-height: 44px;
}

.choice:has(:checked) {
  border-color: var(--text);
  background: var(--accent-tint);
}

.chip[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

.icon-choice input {
  position: absolute;
  inset: 0;
  appearance: none;
  border: 0;
  background: none;
  cursor: pointer;
}

.count {
  min-width: 20px;
  padding: 0 6px;
  border-radius: 10px;
  font-size: 12px;
  font-weight: 800;
  line-height: 20px;
  text-align: center;
}

.choice .count {
  background: var(--accent);
  color: var(--on-accent);
}
