import { Text } from "@mantine/core";
import type { ReactNode } from "react";
import { IoCheckmarkCircle, IoRemoveCircle } from "react-icons/io5";
import type { SsoSettings } from "~/api/organization";
import { CopyField } from "~/components/copy-field";
import { Panel, PanelSection } from "~/components/panel";
import { Pill } from "~/components/pill";
import { ProviderForm } from "./provider-form";

export function SsoPanel({ settings }: { settings: SsoSettings }): ReactNode {
  return (
    <Panel
      title="Single sign-on"
      description="Members sign in with their work account, through OpenID Connect. Passwords keep working."
      action={
        settings.issuerUrl === null ? (
          <Pill tone="neutral" icon={IoRemoveCircle}>
            Not set up
          </Pill>
        ) : (
          <Pill tone="success" icon={IoCheckmarkCircle}>
            On
          </Pill>
        )
      }
    >
      <PanelSection>
        <CopyField label="Callback address" value={settings.callbackUrl} />
        <Text size="xs" c="dimmed" mt={5}>
          At your identity provider, register a web client with this redirect address and the scopes “openid”
          and “email”. Then enter its details below.
        </Text>
      </PanelSection>
      <PanelSection>
        <ProviderForm settings={settings} />
      </PanelSection>
    </Panel>
  );
}
