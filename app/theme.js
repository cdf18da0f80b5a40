export const colors = {
  background: "#0F0D1F",
  backgroundGlow: "#2C2166",
  surface: "#1B1833",
  surfaceRaised: "#282447",
  border: "#353058",
  trackOff: "#6A6494",
  text: "#FFF9EE",
  textMuted: "#B4AFD1",
  white: "#FFFFFF",
  black: "#000000",

  accent: "#FFB627",
  accentLight: "#FFD978",
  accentShade: "#C27F00",
  onAccent: "#241A00",
  success: "#3DDC97",
  successShade: "#1F9D66",
  onSuccess: "#06301D",
  violet: "#A08BFF",
  violetShade: "#6C55DB",
  onViolet: "#1B1640",
  danger: "#FF5F6D",
  dangerLight: "#FF8A94",
  blue: "#58C4FF",
  pink: "#FF8FC7",

  // Controls and scrims that lie over a photo or the camera preview.
  overlay: "#141128CC",
  overlayBorder: "#FFFFFF24",
  scrim: "#08061499",
  scrimStrong: "#080614D1",
};

/** Returns the six-digit hex `color` with an `opacity` from 0 to 1. */
export function withOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 12, md: 20, lg: 28, full: 999 };

export const sizes = {
  parentControl: 44,
  compactControl: 48,
  parentButton: 56,
  childControl: 60,
  largeControl: 72,
  mainAction: 76,
  shutter: 120,
  // Content stops growing at these widths on a tablet.
  maxDialogWidth: 440,
  maxContentWidth: 640,
};

export const durations = { fast: 120, normal: 200, expand: 260, slow: 300 };

export const springs = {
  press: { damping: 18, stiffness: 420, mass: 0.6 },
  pop: { damping: 11, stiffness: 240, mass: 0.8 },
};

export const shadows = {
  accentGlow: `0 0 24px ${withOpacity(colors.accent, 0.4)}`,
  accentGlowSoft: `0 0 14px ${withOpacity(colors.accent, 0.3)}`,
  accentGlowStrong: `0 0 32px 4px ${withOpacity(colors.accent, 0.6)}`,
  dangerGlow: `0 0 24px ${withOpacity(colors.danger, 0.5)}`,
  dangerGlowStrong: `0 0 32px 4px ${withOpacity(colors.danger, 0.6)}`,
  raised: `0 6px 18px ${withOpacity(colors.black, 0.35)}`,
};

export const fonts = {
  display: "Fredoka-SemiBold",
  body: "Nunito-SemiBold",
  bodyStrong: "Nunito-ExtraBold",
};

// No variant sets lineHeight, so that lines grow with the system text size.
export const typography = {
  display: { fontFamily: fonts.display, fontSize: 36 },
  title: { fontFamily: fonts.display, fontSize: 28 },
  action: { fontFamily: fonts.display, fontSize: 25 },
  heading: { fontFamily: fonts.display, fontSize: 22 },
  subheading: { fontFamily: fonts.display, fontSize: 18 },
  label: { fontFamily: fonts.display, fontSize: 15 },
  body: { fontFamily: fonts.body, fontSize: 16 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 16 },
  button: { fontFamily: fonts.bodyStrong, fontSize: 15 },
  caption: { fontFamily: fonts.body, fontSize: 13 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 13 },
  toolbar: { fontFamily: fonts.bodyStrong, fontSize: 11 },
};
