.phone-bounds {
  position: relative;
  flex: none;
  transition: width 300ms;
}

.phone {
  position: absolute;
  left: 50%;
  border-radius: 60px;
  background: var(--black);
  box-shadow:
    0 0 0 2px var(--surfaceRaised),
    0 0 0 3px color-mix(in srgb, var(--violet) 50%, transparent),
    0 32px 80px var(--scrimStrong);
  translate: -50% -50%;
  transition:
    rotate 300ms,
    scale 300ms;
}

/* The volume and power buttons. */
.phone::before,
.phone::after {
  content: "";
  position: absolute;
  width: 4px;
  border-radius: 2px;
  background: var(--border);
}

.phone::before {
  top: 180px;
  left: -7px;
  height: 60px;
  box-shadow: 0 76px var(--border);
}

.phone::after {
  top: 210px;
  right: -7px;
  height: 96px;
}

.phone-screen {
  position: relative;
  height: 100%;
  overflow: hidden;
  border-radius: 48px;
  background: var(--background);
}

.phone-screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.phone-status-bar {
  position: absolute;
  inset: 16px 48px auto 54px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--white);
  font: 16px var(--bodyStrong);
  pointer-events: none;
}

.phone-battery {
  width: 21px;
  height: 9px;
  border-radius: 2px;
  outline: 1px solid color-mix(in srgb, currentColor 50%, transparent);
  outline-offset: 1px;
  background: currentColor;
}

.phone-cutout,
.phone-home-indicator {
  position: absolute;
  left: 50%;
  border-radius: 999px;
  pointer-events: none;
  translate: -50%;
}

.phone-cutout {
  top: 10px;
  width: 112px;
  height: 32px;
  background: var(--black);
}

.phone.android .phone-cutout {
  top: 14px;
  width: 22px;
  height: 22px;
}

.phone-home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: var(--white);
  opacity: 0.6;
}
