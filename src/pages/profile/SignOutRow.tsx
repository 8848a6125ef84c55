import { useState } from "react";
import { signOut } from "../../auth/sessionThunks";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { IconContainer } from "../../components/IconContainer";
import { ListRow } from "../../components/ListRow";
import { reportFailure } from "../../feedback/actionFeedback";
import { useAppDispatch } from "../../redux/store";
import { useUnsentPosts } from "../../services/postQueue/useUnsentPosts";
import { formatCount } from "../../utils/text";

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const unsentPostCount = useUnsentPosts().length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconContainer icon="LogoutCurve" tone="critical" />}
        title="Sign out"
        titleColor="critical"
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        {...getConfirmationText(unsentPostCount)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={() => dispatch(signOut()).catch(reportFailure)}
      />
    </>
  );
}

function getConfirmationText(unsentPostCount: number) {
  if (unsentPostCount === 0) {
    return {
      title: "Sign out?",
      message:
        "Your hours and documents stay in your account, but are cleared from this phone. Signing in again needs a connection.",
      confirmLabel: "Sign out now",
    };
  }
  return {
    title: `You have ${formatCount(unsentPostCount, "unsent update")}`,
    message: "Unsent updates stay on this phone. Nobody sees them until you sign in here again.",
    confirmLabel: "Sign out anyway",
  };
}
