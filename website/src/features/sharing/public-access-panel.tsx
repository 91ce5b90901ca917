import { Button, Group, Stack, Switch, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoRefreshOutline } from "react-icons/io5";
import { resetPublicCode } from "~/api/surveys";
import { confirmAction } from "~/components/confirmation";
import { CopyButton, CopyField } from "~/components/copy-field";
import { Panel, PanelSection } from "~/components/panel";
import { useSurvey } from "~/features/survey/survey-layout";
import { useSurveyUpdate } from "~/features/survey/use-survey-update";
import { QrCode } from "./qr-code";
import classes from "./sharing.module.css";

const CODE_GROUP_LENGTH = 5;

function PublicLink({ link, code }: { link: string; code: string }): ReactNode {
  const { id, title } = useSurvey();
  const reset = useMutation({ mutationFn: () => resetPublicCode(id) });
  const groupedCode = `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`;

  function confirmReset(): void {
    confirmAction({
      title: "Reset the link and code?",
      message:
        "The current link, code and any printed QR codes stop working at once, also for people who are filling in the survey now.",
      confirmLabel: "Reset",
      onConfirm: () => reset.mutate(),
    });
  }

  return (
    <Group gap="lg" align="flex-start" justify="center">
      <Stack gap="md" flex="1 1 16.25rem" miw={0}>
        <CopyField label="Public link" value={link} />
        <div>
          <Group justify="space-between" gap={0} mb={4}>
            <Text size="sm" fw={500}>
              Survey code
            </Text>
            <Text size="xs" c="dimmed">
              Enter it in the app under “Open public survey”
            </Text>
          </Group>
          <div className={classes.code}>
            <span>{groupedCode}</span>
            <CopyButton label="Survey code" value={groupedCode} />
          </div>
        </div>
        <Group justify="space-between" gap={0}>
          <Button
            variant="subtle"
            px="xs"
            ml={-10}
            leftSection={<IoRefreshOutline size={16} aria-hidden />}
            loading={reset.isPending}
            onClick={confirmReset}
          >
            Reset link and code
          </Button>
          <Text size="xs" c="dimmed">
            Resetting stops printed QR codes from working
          </Text>
        </Group>
      </Stack>
      <QrCode link={link} title={title} />
    </Group>
  );
}

export function PublicAccessPanel(): ReactNode {
  const { access, publicCode, publicUrl } = useSurvey();
  const { pendingUpdate, applyUpdate } = useSurveyUpdate();
  return (
    <Panel
      title="Public access"
      description="Anyone with the link or code can submit without signing in. They cannot see responses."
      action={
        <Switch
          aria-label="Public access"
          size="md"
          checked={(pendingUpdate?.access ?? access) === "public"}
          onChange={(event) => applyUpdate({ access: event.target.checked ? "public" : "org" })}
        />
      }
    >
      {publicUrl !== null && publicCode !== null && (
        <PanelSection>
          <PublicLink link={publicUrl} code={publicCode} />
        </PanelSection>
      )}
    </Panel>
  );
}
