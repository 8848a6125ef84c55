import { act, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { SessionProvider } from "../../src/auth/SessionProvider";
import { endSession, restoreSession, startSession } from "../../src/auth/sessionThunks";
import { DependenciesContext, useDependencies } from "../../src/hooks/useDependencies";
import { useDeviceStateSync } from "../../src/hooks/useDeviceStateSync";
import { selectAuthorPosts } from "../../src/redux/postQueueSlice";
import { createAppStore, useAppSelector, type AppThunk } from "../../src/redux/store";
import { getPostFilePath } from "../../src/services/postQueue/postStorage";
import { enqueuePost } from "../../src/services/postQueue/postThunks";
import { usePostSender } from "../../src/services/postQueue/usePostSender";
import { buildProfile } from "./builders/coreBuilders";
import { buildStoredPost } from "./builders/updateBuilders";
import { createTestDependencies } from "./createTestDependencies";
import { createFakePostServer, LATENCY_MS } from "./fakes/fakePostServer";

function PostSender() {
  usePostSender(() => {});
  return null;
}

function QueueRoot() {
  useDeviceStateSync(useDependencies().network);
  const session = useAppSelector((state) => state.session.current);
  if (!session) return null;
  return (
    <SessionProvider key={session.id} session={session}>
      <PostSender />
    </SessionProvider>
  );
}

/** Runs the app's sessions and post queue, without screens, against a fake server and fake timers. */
export function createQueueHarness() {
  const server = createFakePostServer();
  const dependencies = createTestDependencies({ httpAdapter: server.api.adapter });
  let store = createAppStore(dependencies);

  const dispatch = (thunk: AppThunk) => act(() => store.dispatch(thunk));
  const getUserId = () => store.getState().session.current?.user.id;

  async function launchApp(): Promise<void> {
    store = createAppStore(dependencies);
    render(
      <DependenciesContext value={dependencies}>
        <Provider store={store}>
          <QueueRoot />
        </Provider>
      </DependenciesContext>,
    );
    await dispatch(restoreSession());
  }

  return {
    server,
    dependencies,
    dispatch,
    getUserId,
    launchApp,
    listQueuedPosts: () => selectAuthorPosts(store.getState(), getUserId()),

    async restartApp(): Promise<void> {
      screen.unmount();
      await launchApp();
    },

    async switchUser(id: string): Promise<void> {
      await dispatch(endSession(null));
      await dispatch(
        startSession({ user: buildProfile({ id }), accessToken: id, refreshToken: id }),
      );
    },

    /** Queues a post as the current user, and returns what the server must eventually hold. */
    async queuePost(text: string, photoCount = 0) {
      const photos = Array.from({ length: photoCount }, (_, index) => ({
        fileName: `${index}.jpg`,
        uploadedPath: null,
      }));
      const post = buildStoredPost({ authorId: getUserId(), text, photos });
      // Each photo's content is its own path, which is unique.
      const photoContents = photos.map(({ fileName }) => getPostFilePath(post, fileName));
      for (const path of photoContents) await dependencies.files.writeText(path, path);
      await dispatch(enqueuePost(post));
      return { authorId: post.authorId, text, photoContents };
    },

    /** Advances in steps, because React runs effects only when `act` ends. */
    async advanceTime(durationMs: number): Promise<void> {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += LATENCY_MS) {
        await act(() => jest.advanceTimersByTimeAsync(LATENCY_MS));
      }
    },
  };
}
