import { Stack } from "@mantine/core";
import { useEffect, useRef, type ComponentProps, type ReactNode } from "react";
import { StateMessage } from "~/components/state-message";
import classes from "./public-form.module.css";

/** A state in place of the form. It takes the focus, so that a screen reader reads it. */
export function StatusMessage({ children, ...props }: ComponentProps<typeof StateMessage>): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    containerRef.current?.focus({ preventScroll: true });
    window.scrollTo({ top: 0 });
  }, [props.title]);

  return (
    <div ref={containerRef} role="status" tabIndex={-1} className={classes.statusMessage}>
      <StateMessage {...props}>
        {children && (
          <Stack gap={8} w="100%" maw={340} mt="xs">
            {children}
          </Stack>
        )}
      </StateMessage>
    </div>
  );
}
