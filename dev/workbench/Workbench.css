.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 88px);
  background:
    radial-gradient(60% 80% at 30% 45%, var(--backgroundGlow), transparent), var(--background);
  color: var(--text);
  font: 14px var(--body);
}
