import "./PhoneFrame.css";
import { useWindowDimensions } from "react-native";
import { useScenario } from "../scenario/scenarioStore";
import { rotateSize } from "../services/camera/drawScene";

const SCREEN_SIZE = { width: 390, height: 844 };
const BEZEL_PX = 12;
const PHONE_SIZE = {
  width: SCREEN_SIZE.width + 2 * BEZEL_PX,
  height: SCREEN_SIZE.height + 2 * BEZEL_PX,
};
// The part of the window that the scenario panel and the margins occupy.
const RESERVED_SIZE = { width: 600, height: 32 };

export function PhoneFrame({ children }) {
  const { os, rotation } = useScenario();
  const windowSize = useWindowDimensions();
  const bounds = rotateSize(PHONE_SIZE, rotation);
  const scale = Math.min(
    1,
    Math.max(windowSize.width - RESERVED_SIZE.width, SCREEN_SIZE.width) / bounds.width,
    (windowSize.height - RESERVED_SIZE.height) / bounds.height,
  );
  const shortestRotation = rotation === 270 ? -90 : rotation;

  return (
    <div className="phone-bounds" style={{ width: bounds.width * scale }}>
      <div
        className={`phone ${os}`}
        style={{ ...SCREEN_SIZE, padding: BEZEL_PX, scale, rotate: `${shortestRotation}deg` }}
      >
        <div className="phone-screen">
          {children}
          <div className="phone-status-bar" aria-hidden>
            9:41
            <span className="phone-battery" />
          </div>
          <div className="phone-cutout" />
          <div className="phone-home-indicator" />
        </div>
      </div>
    </div>
  );
}
