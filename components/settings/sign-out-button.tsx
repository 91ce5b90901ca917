import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountPills } from "@/components/responses/count-pills";
import { ConfirmationSheet } from "@/components/shared/confirmation";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import { useAction } from "@/hooks/use-action";
import { useResponseCounts } from "@/hooks/use-response-counts";
import { useAppDispatch } from "@/hooks/use-store";
import { countUnsentResponses } from "@/lib/services/response-counts";
import { signOut } from "@/store/auth-thunks";

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const counts = useResponseCounts();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = countUnsentResponses(counts);

  function handleSignOut(): void {
    runAction(() => dispatch(signOut()));
  }

  return (
    <>
      <Button
        label={t("account.signOut")}
        icon="log-out-outline"
        variant="danger"
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : handleSignOut}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t("account.confirmSignOut.title")}
          message={t("account.confirmSignOut.message", { count: unsentCount })}
          cancelLabel={t("account.confirmSignOut.cancel")}
          confirmLabel={t("account.confirmSignOut.confirm")}
          confirmIcon="log-out-outline"
          onClose={() => setIsConfirming(false)}
          onConfirm={handleSignOut}
        >
          <Row gap="sm" justify="center" isWrapping>
            <CountPills counts={counts} />
          </Row>
        </ConfirmationSheet>
      )}
    </>
  );
}
