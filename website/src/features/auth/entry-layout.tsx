import { Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import { IoCloudOfflineOutline, IoCreateOutline, IoPeopleOutline } from "react-icons/io5";
import { Brand } from "~/components/brand";
import { DocumentTitle } from "~/components/page";
import classes from "./entry-layout.module.css";

const FEATURES = [
  { icon: IoCreateOutline, title: "Design it here", detail: "Questions, skip logic, languages and maps" },
  { icon: IoPeopleOutline, title: "Share it in a moment", detail: "With your crews, or with the public" },
  { icon: IoCloudOfflineOutline, title: "Collect without signal", detail: "Phones send when back online" },
];

/** The frame of the pages that need no session. */
export function EntryLayout({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <div className={classes.layout}>
      <DocumentTitle title={title} />
      <header className={classes.hero}>
        <Brand size={48} />
        <div className={classes.introduction}>
          <p className={classes.tagline}>Field surveys that work anywhere</p>
          {FEATURES.map(({ icon: Icon, title: featureTitle, detail }) => (
            <div key={featureTitle} className={classes.feature}>
              <Icon className={classes.featureIcon} aria-hidden />
              <div>
                <Text fw={600} lh={1.35}>
                  {featureTitle}
                </Text>
                <Text size="sm">{detail}</Text>
              </div>
            </div>
          ))}
        </div>
      </header>
      <main className={classes.main}>
        <Stack gap="lg">{children}</Stack>
      </main>
    </div>
  );
}

export function EntryHeading({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <div>
      <Title order={1} fz={28}>
        {title}
      </Title>
      <Text c="dimmed" mt={4}>
        {children}
      </Text>
    </div>
  );
}
