import { Button } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoKeyOutline } from "react-icons/io5";
import { revokeFeedKey, type FeedKey } from "~/api/feeds";
import { confirmAction } from "~/components/confirmation";
import { IconTile } from "~/components/icon-tile";
import { PanelRow } from "~/components/panel";
import { showToast } from "~/components/toasts";
import { getEnglishLanguageName } from "~/text/language-names";
import { formatDate, formatTimeAgo } from "~/text/quantities";

function describeKey({ choiceFormat, language, createdAt, lastUsedAt }: FeedKey): string {
  return [
    lastUsedAt === null ? "Never used" : `Last used: ${formatTimeAgo(lastUsedAt)}`,
    choiceFormat === "labels" ? `Labels in ${getEnglishLanguageName(language)}` : "Values",
    `Created ${formatDate(createdAt)}`,
  ].join(" · ");
}

interface KeyRowProps {
  surveyId: string;
  feedKey: FeedKey;
  onRevoke: (keyId: string) => void;
}

export function KeyRow({ surveyId, feedKey, onRevoke }: KeyRowProps): ReactNode {
  const { id, name } = feedKey;
  const revocation = useMutation({
    mutationFn: () => revokeFeedKey(surveyId, id),
    onSuccess: () => {
      onRevoke(id);
      showToast(`“${name}” is revoked.`);
    },
  });

  function confirmRevocation(): void {
    confirmAction({
      title: `Revoke “${name}”?`,
      message:
        "Maps, workbooks and scripts that use this key stop getting responses at once. They keep what they have already read. This cannot be undone.",
      confirmLabel: "Revoke key",
      onConfirm: () => revocation.mutate(),
    });
  }

  return (
    <PanelRow leading={<IconTile icon={IoKeyOutline} />} title={name} description={describeKey(feedKey)}>
      <Button
        variant="subtle"
        color="error"
        px="sm"
        flex="none"
        aria-label={`Revoke ${name}`}
        loading={revocation.isPending}
        onClick={confirmRevocation}
      >
        Revoke
      </Button>
    </PanelRow>
  );
}
