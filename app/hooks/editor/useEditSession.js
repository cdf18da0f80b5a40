import { useEffect, useState } from "react";
import { useServices, useStores } from "../../context/AppContext";
import { createImageLoader } from "../../rendering/imageLoader";
import { waitForPaint } from "../../rendering/paintScheduling";
import { logError } from "../../utils/logError";
import { loadEditSession } from "./loadEditSession";

/** Loads the `session` of `itemId` and owns its images. `status` is "loading", "ready" or "failed". */
export function useEditSession(itemId) {
  const services = useServices();
  const { media } = useStores();
  const [result, setResult] = useState({ status: "loading" });

  useEffect(() => {
    const imageLoader = createImageLoader(services.files);
    const loading = loadEditSession({ services, mediaState: media.getState(), imageLoader, itemId })
      .then((session) => setResult({ status: "ready", session }))
      .catch((error) => {
        logError(error);
        setResult({ status: "failed" });
      });

    return () => {
      // The UI thread draws with these images until it has processed the unmount.
      loading.then(waitForPaint).then(imageLoader.dispose);
    };
  }, [services, media, itemId]);

  return result;
}
