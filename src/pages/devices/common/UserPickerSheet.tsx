import type { UserSummary } from "../../../api/generated";
import { BottomSheet } from "../../../components/BottomSheet";
import { UserSearchList } from "./UserSearchList";

type Props = {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  excludedUserId?: string;
  onSelect: (user: UserSummary) => void;
};

export function UserPickerSheet({ excludedUserId, onSelect, ...sheetProps }: Props) {
  function selectUser(user: UserSummary): void {
    onSelect(user);
    sheetProps.onClose();
  }
  return (
    <BottomSheet isTall {...sheetProps}>
      <UserSearchList excludedUserId={excludedUserId} onSelect={selectUser} />
    </BottomSheet>
  );
}
