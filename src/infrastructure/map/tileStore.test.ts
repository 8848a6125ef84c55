import { Directory, File, Paths } from "expo-file-system";
import { installFakeTileArchive } from "../../../tests/support/fakes/fakeTileArchive";
import { getTileDirectory, unpackTiles } from "./tileStore";

beforeEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test("unpacks the tiles of the given theme as z/x/y", async () => {
  await unpackTiles("dark");

  expect(await new File(getTileDirectory("dark"), "0/0/0").text()).toBe("dark tile");
  expect(getTileDirectory("light").exists).toBe(false);
});

test("does not read the archive again after a completed unpack", async () => {
  const archive = installFakeTileArchive();
  await unpackTiles("light");
  archive.delete();

  await expect(unpackTiles("light")).resolves.toBeUndefined();
});

test("replaces a tile left by an interrupted unpack", async () => {
  const tile = new File(getTileDirectory("light"), "0/0/0");
  tile.create({ intermediates: true });

  await unpackTiles("light");

  expect(await tile.text()).toBe("light tile");
});

test("deletes the tiles of a previous archive", async () => {
  const outdatedDirectory = new Directory(Paths.document, "map-tiles", "previous-hash");
  outdatedDirectory.create({ intermediates: true });

  await unpackTiles("light");

  expect(outdatedDirectory.exists).toBe(false);
});
