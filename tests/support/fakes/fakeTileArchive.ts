import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { strToU8, zipSync } from "fflate";

/** Puts one tile per theme in Jest's in-memory file system, as the downloaded tile archive. */
export function installFakeTileArchive(): File {
  const archive = new File(Paths.cache, "tiles.zip");
  archive.write(
    zipSync({ "light/0/0/0": strToU8("light tile"), "dark/0/0/0": strToU8("dark tile") }),
  );
  const asset = Asset.fromModule(require("../../../assets/tiles.zip"));
  asset.localUri = archive.uri;
  asset.downloaded = true;
  return archive;
}
