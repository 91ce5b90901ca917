import { Button, getDefaultZIndex, Modal, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { forgetSession } from "~/api/session";
import { SignInForm } from "./sign-in-form";
import { openProviderPopup } from "./single-sign-on";

/** Opens over the page and its own dialogs, and stays until the user signs in or leaves. */
export function ExpiredSessionDialog({ email, isOpen }: { email: string; isOpen: boolean }): ReactNode {
  return (
    <Modal
      opened={isOpen}
      title="Your sign-in has expired"
      zIndex={getDefaultZIndex("max")}
      overlayProps={{ blur: 8 }}
      withCloseButton={false}
      onClose={() => undefined}
    >
      <Stack gap="md">
        <Text size="sm" c="dimmed">
          Your work is still open behind this. Sign in again to carry on where you were.
        </Text>
        <SignInForm initialEmail={email} isEmailFixed onStartSso={openProviderPopup} />
        <Button variant="subtle" color="neutral" onClick={() => void forgetSession()}>
          Leave this page and sign out
        </Button>
      </Stack>
    </Modal>
  );
}
