import { Center, Loader, Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import type { IconType } from "react-icons";
import type { Tone } from "~/theme/theme";
import { IconTile } from "./icon-tile";
import classes from "./state-message.module.css";

interface StateMessageProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  message: ReactNode;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty or error state. */
export function StateMessage({ icon, tone, title, message, children }: StateMessageProps): ReactNode {
  return (
    <Stack
      className={classes.state}
      role={tone === "error" ? "alert" : undefined}
      align="center"
      justify="center"
      gap="md"
      px="lg"
      py={56}
      ta="center"
    >
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <div>
        <Title order={2} fz="lg" fw={700}>
          {title}
        </Title>
        <Text size="sm" c="dimmed" maw={420} mt={4}>
          {message}
        </Text>
      </div>
      {children}
    </Stack>
  );
}

export function LoadingState({ label = "Loading" }: { label?: string }): ReactNode {
  return (
    <Center className={classes.state} role="status" aria-label={label} py={80}>
      <Loader />
    </Center>
  );
}
