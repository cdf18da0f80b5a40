/* These colours and fonts are deliberately not the app's: they represent the operating system. */
.system-scrim {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
}

.system-dialog,
.system-note {
  background: #f2f2f7;
  color: #111;
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: center;
}

.system-dialog {
  width: 280px;
  border-radius: 16px;
  animation: dialog-entrance 200ms;
}

/* A browser follows a touch with a click, which must not land on the dialog that the touch opens. */
@keyframes dialog-entrance {
  from {
    opacity: 0;
    pointer-events: none;
  }
}

.system-dialog small {
  display: block;
  margin-top: 16px;
  color: #636366;
}

.system-dialog h2 {
  margin: 4px 20px 16px;
  font-size: 17px;
}

.system-dialog section {
  max-height: 40vh;
  margin: 0 16px 16px;
  padding: 8px 12px;
  overflow: auto;
  border-radius: 10px;
  background: #fff;
  overflow-wrap: anywhere;
  text-align: left;
  white-space: pre-wrap;
}

.system-dialog label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 44px;
}

.system-dialog input {
  width: 22px;
  height: 22px;
  color-scheme: light;
}

.system-dialog footer {
  display: flex;
  border-top: 1px solid #d1d1d6;
}

.system-dialog button {
  flex: 1;
  height: 48px;
  border: 0;
  background: none;
  color: #0062cc;
  font:
    600 16px system-ui,
    sans-serif;
  cursor: pointer;
}

.system-dialog button + button {
  border-left: 1px solid #d1d1d6;
}

.system-note {
  position: fixed;
  bottom: 16px;
  left: 50%;
  padding: 4px 12px;
  border-radius: 999px;
  font-size: 12px;
  white-space: nowrap;
  pointer-events: none;
  translate: -50%;
}
