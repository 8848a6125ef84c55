import { File, Paths } from "expo-file-system";
import { nativeFileStorage as files } from "./nativeFileStorage";

afterEach(() => files.deletePath("posts"));

test("replaces a text file", async () => {
  await files.writeText("posts/1/post.json", "first");

  await files.writeText("posts/1/post.json", "second");

  expect(await files.readText("posts/1/post.json")).toBe("second");
});

test("reads a missing file as null", async () => {
  expect(await files.readText("posts/missing.json")).toBeNull();
});

test("deletes a directory tree", async () => {
  await files.writeText("posts/1/post.json", "text");

  await files.deletePath("posts/1");

  expect(await files.listDirectory("posts")).toEqual([]);
});

describe("after a crash between the removal of the old file and the move of the new one", () => {
  beforeEach(() => {
    const stagedFile = new File(Paths.document, "posts/post.json.staged");
    stagedFile.create({ intermediates: true });
    stagedFile.write("new");
  });

  test("reads the new content", async () => {
    expect(await files.readText("posts/post.json")).toBe("new");
  });

  test("lists the file under its own name", async () => {
    expect(await files.listDirectory("posts")).toEqual(["post.json"]);
  });

  test("deletes the file", async () => {
    await files.deletePath("posts/post.json");

    expect(await files.readText("posts/post.json")).toBeNull();
  });
});

test("clearCache deletes downloads", async () => {
  const uri = await files.saveDownload("licence.pdf", new Uint8Array([1]));
  expect(await files.findDownload("licence.pdf")).toBe(uri);

  await files.clearCache();

  expect(await files.findDownload("licence.pdf")).toBeNull();
});

test("a copy in the document directory outlives the cache", async () => {
  const uri = await files.saveDownload("photo.jpg", new TextEncoder().encode("photo"));
  await files.copyFile(uri, "posts/1/photo.jpg");

  await files.clearCache();

  expect(await files.readText("posts/1/photo.jpg")).toBe("photo");
});
