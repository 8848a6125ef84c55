import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { MediaImage } from "../../components/MediaImage";
import { useDependencies } from "../../hooks/useDependencies";
import { getMediaUrl } from "../../services/mediaService";
import type { PhotoSource } from "./photoSources";

type Props = { source: PhotoSource; contentFit: "cover" | "contain"; isThumbnail?: boolean };

/** Fills its parent. */
export function Photo({ source, contentFit, isThumbnail }: Props) {
  const { files } = useDependencies();
  const imageProps = { contentFit, style: StyleSheet.absoluteFill };

  if ("mediaPath" in source) {
    return (
      <MediaImage {...imageProps} url={getMediaUrl(source.mediaPath)} isThumbnail={isThumbnail} />
    );
  }
  const uri = files.getUri(source.filePath);
  return <Image {...imageProps} source={{ uri }} recyclingKey={uri} cachePolicy="memory" />;
}
