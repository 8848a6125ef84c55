import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { Button } from "../../../components/Button";
import { loadNextPage } from "../../../services/queryCache/pagedQueries";

type Props = { label: string; query: UseInfiniteQueryResult };

export function LoadMoreButton({ label, query }: Props) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      isCompact
      label={label}
      variant="tinted"
      isBusy={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}
