import type { UseQueryResult } from "@tanstack/react-query";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NEEDS_CONNECTION_MESSAGE } from "../api/errorMessages";
import { isAccessError, isConnectionError } from "../api/errors";
import { SPACING } from "../theme/layout";
import { RestrictedMessage } from "./RestrictedMessage";
import { ScreenScrollView } from "./ScreenScrollView";
import { StateMessage } from "./StateMessage";

export type QueryState<Data> = Pick<UseQueryResult, "error" | "isPaused" | "dataUpdatedAt"> & {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
};

type Props<Data> = {
  query: QueryState<Data>;
  /** Completes "Couldn’t load …" and "Loading …". */
  subject: string;
  skeleton: ReactNode;
  empty?: ComponentProps<typeof StateMessage>;
  /** Defaults to testing for an empty array. */
  isEmpty?: (data: Data) => boolean;
  /** For a section of a scroll view or sheet. Otherwise the states fill a `Screen` and scroll. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders the query's data, or its loading, empty, error, offline or restricted state. */
export function QueryStateView<Data>(props: Props<Data>) {
  const { query, subject, skeleton, empty, isEmpty = isEmptyArray, isInline, children } = props;
  const { data, error, isPaused, refetch } = query;
  const retryAction = { label: "Retry", icon: "Refresh", onPress: () => void refetch() } as const;
  const renderState = (content: ReactNode) =>
    isInline ? content : <ScreenScrollView onRefresh={refetch}>{content}</ScreenScrollView>;

  // Checked first, so that cached data disappears when access to it ends.
  if (isAccessError(error)) return renderState(<RestrictedMessage />);
  if (data !== undefined) {
    return empty && isEmpty(data) ? renderState(<StateMessage {...empty} />) : children(data);
  }
  if (isPaused || isConnectionError(error)) {
    return renderState(
      <StateMessage
        icon="CloudCross"
        tone="neutral"
        title={NEEDS_CONNECTION_MESSAGE}
        message="This isn’t saved on your phone yet. It loads when the signal returns."
        action={retryAction}
      />,
    );
  }
  if (error) {
    return renderState(
      <StateMessage
        icon="CloudCross"
        tone="critical"
        title={`Couldn’t load ${subject}`}
        message="Something went wrong on our side. Try again in a moment."
        action={retryAction}
      />,
    );
  }
  return renderState(
    <View accessible role="progressbar" aria-label={`Loading ${subject}`} style={styles.skeleton}>
      {skeleton}
    </View>,
  );
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.cardGap },
});
