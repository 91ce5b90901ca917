import { Stack, TextInput, Title } from "@mantine/core";
import { useState, type ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import type { CreatedFeedKey } from "~/api/feeds";
import { CopyField } from "~/components/copy-field";
import { Notice } from "~/components/notice";
import { PanelSection } from "~/components/panel";
import { scrollToCenter } from "~/components/scroll-to-center";
import { ConnectionGuide } from "./connection-guide";
import { findFeedUrl } from "./feed-urls";

function CreatedKeyAddress({ name, url }: CreatedFeedKey): ReactNode {
  return (
    <Stack gap="sm" ref={scrollToCenter}>
      <Notice tone="success" title={`“${name}” is ready. Copy its address now.`}>
        It is not shown again after you leave this page. Keep it like a password: anyone who has it can read
        every response and its files.
      </Notice>
      <CopyField label="Feed address" value={url} />
    </Stack>
  );
}

interface ConnectionSectionProps {
  tables: Dataset["tables"];
  createdKey: CreatedFeedKey | undefined;
}

/** The server keeps no address, so the guide uses that of the key just created, or one that is pasted. */
export function ConnectionSection({ tables, createdKey }: ConnectionSectionProps): ReactNode {
  const [pastedText, setPastedText] = useState("");
  const pastedUrl = findFeedUrl(pastedText);
  const isInvalid = pastedText.trim() !== "" && pastedUrl === undefined;

  return (
    <PanelSection>
      <Stack gap="sm">
        <Title order={3}>Connect a program</Title>
        {createdKey ? (
          <CreatedKeyAddress key={createdKey.id} {...createdKey} />
        ) : (
          <TextInput
            label="Feed address"
            description="An address is shown once, when its key is created. Paste one here to complete the steps."
            placeholder={`${location.origin}/feeds/…`}
            autoComplete="off"
            spellCheck={false}
            value={pastedText}
            error={isInvalid && "This is not a whole feed address. Copy it again, or create a new key."}
            onChange={(event) => setPastedText(event.target.value)}
          />
        )}
        <ConnectionGuide tables={tables} feedUrl={createdKey?.url ?? pastedUrl} />
      </Stack>
    </PanelSection>
  );
}
