import { Image, type ImageProps } from "expo-image";
import { useMemo, useState } from "react";
import { useSessionApi } from "../api/SessionApiContext";
import { useIsOnline } from "../hooks/useIsOnline";

type Props = Omit<ImageProps, "source"> & {
  /** Relative to the API, such as `/media/<path>`. */
  url: string;
  isThumbnail?: boolean;
};

/** An image that the server authorizes. Once loaded, it comes from the disk cache. */
export function MediaImage({ url, isThumbnail, onError, ...imageProps }: Props) {
  const api = useSessionApi();
  const isOnline = useIsOnline();
  const [retriedUri, setRetriedUri] = useState<string>();
  const [offlineFailureUri, setOfflineFailureUri] = useState<string>();
  const uri = `${api.apiUrl}${url}${isThumbnail ? "?size=thumbnail" : ""}`;
  const accessToken = api.getAccessToken();
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${accessToken}` } }),
    [uri, accessToken],
  );

  // The image loader reports no HTTP status, so a first failure is treated as an expired token.
  const handleError: ImageProps["onError"] = (event) => {
    if (!isOnline) setOfflineFailureUri(uri);
    if (!isOnline || retriedUri === uri) return onError?.(event);
    api.refreshAccessToken(accessToken).then(
      () => setRetriedUri(uri),
      () => onError?.(event),
    );
  };

  return (
    <Image
      // A new key makes an image that failed offline load again on reconnect.
      key={String(isOnline && offlineFailureUri === uri)}
      source={source}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      onError={handleError}
      {...imageProps}
    />
  );
}
