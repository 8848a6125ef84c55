import { useState } from "react";
import type { UserSummary } from "../../../api/generated";
import { useHasPermission } from "../../../services/CurrentUserProvider";
import { NextDeviceAction } from "../actions/NextDeviceAction";
import { QuickIssueAction } from "./QuickIssueAction";
import { RecipientBar } from "./RecipientBar";
import { ScannerLayout } from "./ScannerLayout";
import { ScanResult } from "./ScanResult";

/** Looks up each scanned device. Once a storekeeper picks a recipient, issuing takes one press. */
export function DeviceScannerScreen() {
  const canManageInventory = useHasPermission("manage_inventory");
  const [assetTag, setAssetTag] = useState<string>();
  const [recipient, setRecipient] = useState<UserSummary>();
  const [issuedCount, setIssuedCount] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeRecipient(user: UserSummary | undefined): void {
    setRecipient(user);
    setIssuedCount(0);
  }

  function handleIssued(): void {
    setIssuedCount((count) => count + 1);
    // The next device may have been scanned while the request was in flight.
    setAssetTag((latestTag) => (latestTag === assetTag ? undefined : latestTag));
  }

  return (
    <ScannerLayout
      onAssetTag={setAssetTag}
      isPaused={isSheetOpen}
      controls={
        canManageInventory && (
          <RecipientBar
            recipient={recipient}
            issuedCount={issuedCount}
            onChange={changeRecipient}
          />
        )
      }
    >
      {assetTag && (
        <ScanResult key={assetTag} assetTag={assetTag}>
          {(device) =>
            recipient && device.allowedActions.includes("issue") ? (
              <QuickIssueAction device={device} recipient={recipient} onIssued={handleIssued} />
            ) : (
              <NextDeviceAction device={device} onSheetToggle={setIsSheetOpen} />
            )
          }
        </ScanResult>
      )}
    </ScannerLayout>
  );
}
