import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../../theme";

/** A decorative Ionicons glyph. The control around it carries the accessible name. */
export function Icon({ name, size = 24, color = colors.text, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
