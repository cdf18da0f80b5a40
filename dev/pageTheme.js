import { Asset } from "expo-asset";
import { colors, fonts } from "../app/theme";
import fredokaSemiBold from "../assets/fonts/Fredoka-SemiBold.ttf";
import nunitoExtraBold from "../assets/fonts/Nunito-ExtraBold.ttf";
import nunitoSemiBold from "../assets/fonts/Nunito-SemiBold.ttf";

// `maxScale` mirrors the app's maxFontSizeMultiplier, which a browser ignores.
const FONT_FACES = [
  { family: fonts.display, assetModule: fredokaSemiBold, maxScale: 1.3 },
  { family: fonts.body, assetModule: nunitoSemiBold, maxScale: 2 },
  { family: fonts.bodyStrong, assetModule: nunitoExtraBold, maxScale: 2 },
];

/** Exposes the app's colours and font families to CSS, as `var(--accent)` and `var(--display)`. */
export function applyThemeVariables() {
  for (const [name, value] of Object.entries({ ...colors, ...fonts })) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
}

/** Simulates the system text size. These faces take precedence over those that the app loads. */
export async function loadScaledFonts(textScale) {
  await Promise.all(
    FONT_FACES.map(({ family, assetModule, maxScale }) => {
      const fontFace = new FontFace(family, `url("${Asset.fromModule(assetModule).uri}")`, {
        sizeAdjust: `${Math.min(textScale, maxScale) * 100}%`,
      });
      document.fonts.add(fontFace);
      return fontFace.load();
    }),
  );
}
