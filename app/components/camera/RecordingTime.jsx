import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_VIDEO_DURATION_SEC } from "../../hooks/camera/useVideoRecording";
import { useInterval } from "../../hooks/useInterval";
import { formatDuration } from "../../utils/format";
import { Text } from "../common/Text";
import { styles } from "./RecordingTime.styles";
import { UprightIcon } from "./UprightIcon";

const REFRESH_INTERVAL_MS = 250;

/** Shows the time since it mounted. */
export function RecordingTime() {
  const { t } = useTranslation();
  const [startedAtMs] = useState(() => performance.now());
  const [elapsedSec, setElapsedSec] = useState(0);
  const time = formatDuration(Math.min(elapsedSec, MAX_VIDEO_DURATION_SEC));

  useInterval(
    () => setElapsedSec(Math.floor((performance.now() - startedAtMs) / 1000)),
    REFRESH_INTERVAL_MS,
  );

  return (
    <View style={styles.container}>
      <UprightIcon>
        <View
          accessible
          role="timer"
          aria-label={t("camera.recordingTime", { time })}
          style={styles.pill}
        >
          <View style={styles.dot} />
          <Text variant="title" allowFontScaling={false} style={styles.time}>
            {time}
          </Text>
        </View>
      </UprightIcon>
    </View>
  );
}
