import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { Notice } from "../common/Notice";
import { ParentGear } from "./ParentGear";
import { styles } from "./ToolbarFrame.styles";

/** The Camera's top row, which ends in the gear. A `notice` replaces `children` at the same height. */
export function ToolbarFrame({ notice, onShowNotice, onOpenScreen, children }) {
  const { t } = useTranslation();
  const { controlSize } = useScreenLayout();

  return (
    <View style={[styles.toolbar, { height: controlSize }]}>
      <View style={styles.controls}>
        {notice ? <Notice {...notice} style={styles.notice} /> : children}
      </View>
      <ParentGear
        onOpen={() => onOpenScreen("Parent")}
        onShortPress={() =>
          onShowNotice({ picture: "backhand-index-pointing-up", text: t("camera.gear.hint") })
        }
      />
    </View>
  );
}
