import { useMediaStore } from "../../context/AppContext";
import { useLoadFailure } from "../../hooks/manageMedia/useLoadFailure";
import { selectIsMediaReady } from "../../stores/mediaSelectors";
import { LoadingIndicator } from "../common/LoadingIndicator";
import { ParentScreen } from "../parent/ParentScreen";
import { MediaMessage } from "./MediaMessage";

/** A ParentScreen that shows its `children` once the media records have loaded. */
export function ParentMediaScreen({ title, ...screenProps }) {
  const isReady = useMediaStore(selectIsMediaReady);
  const loadFailure = useLoadFailure();
  if (isReady) return <ParentScreen title={title} {...screenProps} />;

  return (
    <ParentScreen title={title} isScrollable={false}>
      {loadFailure ? <MediaMessage pose="error" {...loadFailure} /> : <LoadingIndicator />}
    </ParentScreen>
  );
}
