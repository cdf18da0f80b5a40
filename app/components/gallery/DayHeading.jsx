import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { useTranslation } from "react-i18next";
import { useNowMs } from "../../hooks/useNowMs";
import { Text } from "../common/Text";

/** Names the local day of the ISO `dateTime`. */
export function DayHeading({ dateTime, ...textProps }) {
  const { t } = useTranslation();
  const nowMs = useNowMs();

  function formatDay() {
    const daysAgo = differenceInCalendarDays(nowMs, dateTime);
    if (daysAgo === 0) return t("gallery.today");
    if (daysAgo === 1) return t("gallery.yesterday");
    return format(dateTime, isSameYear(dateTime, nowMs) ? "EEEE d MMMM" : "d MMMM yyyy");
  }

  return (
    <Text role="heading" {...textProps}>
      {formatDay()}
    </Text>
  );
}
