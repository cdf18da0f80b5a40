import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";

/** Names the local day of the ISO `dateTime`. `t` is the translation function. */
export function formatDay(dateTime, t) {
  if (isToday(dateTime)) return t("gallery.today");
  if (isYesterday(dateTime)) return t("gallery.yesterday");
  return format(dateTime, isThisYear(dateTime) ? "EEEE d MMMM" : "d MMMM yyyy");
}
