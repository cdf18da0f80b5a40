import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { Mascot } from "../common/Mascot";
import { NightSky } from "../common/NightSky";
import { GateFrame } from "./GateFrame";

/** A gate step without a keypad: the mascot in a `pose`, a message, and `children` below it. */
export function MessageStep({ pose, title, message, onClose, children }) {
  const { isShort } = useScreenLayout();
  useAnnouncement(`${title}. ${message}`);

  return (
    <GateFrame
      illustration={<Mascot pose={pose} size={isShort ? 160 : 220} />}
      background={<NightSky />}
      title={title}
      message={message}
      onClose={onClose}
    >
      {children}
    </GateFrame>
  );
}
