import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Brand } from "~/components/brand";
import { LanguageSwitch } from "~/features/web-form/layout/language-switch";
import { useFormSelector } from "~/features/web-form/state/form-context";
import classes from "./public-form.module.css";

interface BrandHeaderProps {
  /** Opposite the brand. */
  action?: ReactNode;
  children?: ReactNode;
}

export function BrandHeader({ action, children }: BrandHeaderProps): ReactNode {
  return (
    <header className={classes.header}>
      <div className={classes.headerContent}>
        <Group justify="space-between" wrap="nowrap" mih={48}>
          <span dir="ltr" className={classes.brand}>
            <Brand size={32} />
          </span>
          {action}
        </Group>
        {children}
      </div>
    </header>
  );
}

interface PublicFormHeaderProps {
  orgName: string;
  /** `h3` inside a page that has its own `h1`. */
  titleElement?: "h1" | "h3";
}

/** The brand header of an open form. */
export function PublicFormHeader({ orgName, titleElement: Title = "h1" }: PublicFormHeaderProps): ReactNode {
  const { t } = useTranslation();
  const title = useFormSelector(({ survey }) => survey.definition.title);
  return (
    <BrandHeader action={<LanguageSwitch />}>
      <Title className={classes.title}>
        <bdi>{title}</bdi>
      </Title>
      <Text size="sm" mt={2}>
        <bdi>{orgName}</bdi> · {t("page.noAccount")}
      </Text>
    </BrandHeader>
  );
}
