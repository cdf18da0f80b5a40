import { useNotice } from "../useNotice";

const SNACKBAR_DURATION_MS = 8000;

/** Times one Snackbar `message`: `{ text, isError, action }`, where `action` is a Button's props. */
export function useSnackbar() {
  const { notice, showNotice } = useNotice(SNACKBAR_DURATION_MS);
  return { message: notice, showMessage: showNotice };
}
