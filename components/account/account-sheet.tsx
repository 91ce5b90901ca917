import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountPills } from "@/components/responses/count-pills";
import { Confirmation } from "@/components/shared/confirmation";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { Row } from "@/components/ui/row";
import type { Account } from "@/lib/db/repositories/account-repository";
import { countUnsentResponses, type CountsByStatus } from "@/lib/services/response-counts";
import { AccountSummary } from "./account-summary";

interface AccountSheetProps {
  account: Account;
  counts: CountsByStatus;
  onSignOut: () => void;
  onClose: () => void;
}

export function AccountSheet({ account, counts, onSignOut, onClose }: AccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = countUnsentResponses(counts);

  if (isConfirming) {
    return (
      <BottomSheet onClose={onClose}>
        <Confirmation
          title={t("account.confirmSignOut.title")}
          message={t("account.confirmSignOut.message", { count: unsentCount })}
          cancelLabel={t("account.confirmSignOut.cancel")}
          confirmLabel={t("account.confirmSignOut.confirm")}
          confirmIcon="log-out-outline"
          onCancel={onClose}
          onConfirm={onSignOut}
        >
          <Row gap="sm" justify="center" isWrapping>
            <CountPills counts={counts} />
          </Row>
        </Confirmation>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={t("account.title")} onClose={onClose}>
      <Panel>
        <AccountSummary displayName={account.displayName} details={[account.email, account.orgName]} />
      </Panel>
      <Button
        label={t("account.signOut")}
        icon="log-out-outline"
        variant="danger"
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : onSignOut}
      />
    </BottomSheet>
  );
}
