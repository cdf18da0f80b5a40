.panel {
  display: grid;
  flex: none;
  gap: 8px;
  box-sizing: border-box;
  width: 420px;
  min-width: 0;
  max-height: 100%;
  margin: 0;
  padding: 16px 4px;
  overflow-y: auto;
  border: 0;
  scrollbar-color: var(--border) transparent;
  scrollbar-width: thin;
}

.panel :is(h1, h2, p) {
  margin: 0;
}

.panel header {
  margin-bottom: 8px;
}

.panel h1 {
  font: 32px var(--display);
}

.panel :is(p, output) {
  color: var(--textMuted);
  font-size: 13px;
}

.panel output {
  height: 18px;
  overflow: hidden;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.panel section {
  display: grid;
  gap: 4px;
  padding: 10px 12px 12px 16px;
  border: 1px solid var(--surfaceRaised);
  border-radius: 20px;
  background: var(--surface);
}

.panel h2 {
  color: var(--accent);
  font: 15px var(--display);
}

.panel-row {
  display: grid;
  grid-template-columns: 1fr 240px;
  align-items: center;
}

.panel-segments,
.panel select {
  box-sizing: border-box;
  height: 32px;
  border: 0;
  border-radius: 12px;
  background: var(--background);
  font: 13px var(--bodyStrong);
}

.panel select {
  border-inline: 10px solid transparent;
  color: var(--text);
  text-align: center;
  text-transform: capitalize;
  cursor: pointer;
}

.panel-segments {
  display: flex;
  padding: 3px;
}

.panel-segments label {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  border-radius: 9px;
  color: var(--textMuted);
  transition: background 120ms;
}

.panel-segments input {
  position: absolute;
  inset: 0;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.panel-segments label:is(:hover, :has(:checked)) {
  color: var(--text);
}

.panel-segments label:has(:checked) {
  background: var(--border);
}

.panel footer {
  display: flex;
  gap: 8px;
}

.panel button {
  flex: 1;
  height: 40px;
  border: 0;
  border-radius: 20px;
  background: var(--surfaceRaised);
  color: var(--text);
  font: 15px var(--display);
  cursor: pointer;
}

.panel button:hover {
  background: var(--border);
}

.panel :focus-visible {
  outline: 2px solid var(--accent);
}

@media (max-height: 850px) {
  .panel {
    gap: 6px;
    padding-block: 8px;
  }

  .panel header {
    margin-bottom: 2px;
  }

  .panel h1 {
    font-size: 26px;
  }

  .panel section {
    gap: 2px;
    padding-block: 6px 8px;
  }

  .panel-segments,
  .panel select {
    height: 28px;
  }

  .panel button {
    height: 32px;
  }
}
