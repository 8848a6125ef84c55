// Each post has the directory `posts/<authorId>/<id>/`, which holds `post.json` and its photos.
// A draft and a queued post are the same record, so posting a draft is one atomic write.
import type { UpdateCategory } from "../../api/generated";
import type { FileStorage } from "../../domain/dependencies/FileStorage";

/** A release that changes `StoredPost` increases this, and converts older records in `parsePost`. */
const FORMAT_VERSION = 1;
const RECORD_FILE_NAME = "post.json";

export type StoredPhoto = {
  /** A JPEG file in the post's directory. */
  fileName: string;
  /** The path on the server, once the photo is uploaded. */
  uploadedPath: string | null;
};

export type PostKey = { id: string; authorId: string };

export type StoredPost = PostKey & {
  siteId: string;
  siteName: string;
  siteTimezone: string;
  category: UpdateCategory;
  text: string;
  photos: StoredPhoto[];
  createdAt: string;
  syncState: "draft" | "pending" | "failed";
  failedAttemptCount: number;
  /** Tells the author why the latest attempt failed. */
  failureMessage: string | null;
};

const getAuthorDirectory = (authorId: string) => `posts/${authorId}`;
const getPostDirectory = ({ id, authorId }: PostKey) => `${getAuthorDirectory(authorId)}/${id}`;

export function getPostFilePath(key: PostKey, fileName: string): string {
  return `${getPostDirectory(key)}/${fileName}`;
}

export function writePost(files: FileStorage, post: StoredPost): Promise<void> {
  const content = JSON.stringify({ formatVersion: FORMAT_VERSION, post });
  return files.writeText(getPostFilePath(post, RECORD_FILE_NAME), content);
}

export async function deletePostFiles(files: FileStorage, key: PostKey): Promise<void> {
  // The record goes first, so that an interruption leaves no post without its photos.
  await files.deletePath(getPostFilePath(key, RECORD_FILE_NAME));
  await files.deletePath(getPostDirectory(key));
}

/** An unreadable record, such as one of a newer release, is skipped and stays in storage. */
export async function readPosts(files: FileStorage, authorId: string): Promise<StoredPost[]> {
  const posts: StoredPost[] = [];
  for (const id of await files.listDirectory(getAuthorDirectory(authorId))) {
    try {
      const content = await files.readText(getPostFilePath({ id, authorId }, RECORD_FILE_NAME));
      if (content === null) await deletePostFiles(files, { id, authorId });
      else posts.push(parsePost(content));
    } catch (error) {
      console.warn(`Stored post ${id} is unreadable.`, error);
    }
  }
  return posts;
}

function parsePost(content: string): StoredPost {
  const { formatVersion, post } = JSON.parse(content);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion is ${formatVersion}; expected ${FORMAT_VERSION}.`);
  }
  return post;
}
