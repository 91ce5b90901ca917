import { Group, Text, Title } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { lazy, Suspense, type ComponentType, type ReactNode } from "react";
import { IoGlobeOutline, IoWarningOutline } from "react-icons/io5";
import { getVersionDefinitionQuery } from "~/api/versions";
import { QueryState } from "~/components/query-state";
import { LoadingState, StateMessage } from "~/components/state-message";
import { useSurvey } from "~/features/survey/survey-layout";
import previewClasses from "~/features/web-form/preview/preview.module.css";
import type { PublishedFormProps } from "./published-form";
import classes from "./sharing.module.css";

function LoadFailure(): ReactNode {
  return (
    <StateMessage
      icon={IoWarningOutline}
      tone="warning"
      title="The preview could not be loaded"
      message="Check your connection, then reload the page."
    />
  );
}

const PublishedForm = lazy<ComponentType<PublishedFormProps>>(() =>
  import("./published-form").then(
    (module) => ({ default: module.PublishedForm }),
    () => ({ default: LoadFailure }),
  ),
);

function AddressBar({ url }: { url: string }): ReactNode {
  const { host, pathname } = new URL(url);
  return (
    <div className={classes.addressBar} aria-hidden>
      <IoGlobeOutline size={14} />
      <Text inherit truncate>
        {host + pathname}
      </Text>
    </div>
  );
}

/** A published version in a phone's frame. The form's renderer loads on demand. */
export function PhonePreview({ version }: { version: number }): ReactNode {
  const { id, publicUrl } = useSurvey();
  const definitionQuery = useQuery(getVersionDefinitionQuery(id, version));
  return (
    <section className={previewClasses.pane} aria-label="Preview">
      <Group justify="space-between" align="baseline" gap="xs">
        <Title order={2} fz={15}>
          Preview
        </Title>
        <Text size="xs" c="dimmed">
          Version {version} · Answers are not sent
        </Text>
      </Group>
      <div className={previewClasses.frameContainer}>
        <div className={previewClasses.frame}>
          {publicUrl !== null && <AddressBar url={publicUrl} />}
          <QueryState query={definitionQuery}>
            {(definition) => (
              <Suspense fallback={<LoadingState />}>
                <PublishedForm key={version} definition={definition} />
              </Suspense>
            )}
          </QueryState>
        </div>
      </div>
    </section>
  );
}
