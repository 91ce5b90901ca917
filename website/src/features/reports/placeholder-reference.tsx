import { ActionIcon, Code, Group, SegmentedControl, Text, TextInput, Tooltip } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoCheckmark, IoCopyOutline, IoSearchOutline } from "react-icons/io5";
import { getPlaceholderListQuery, type Placeholder, type TemplateKind } from "~/api/reports";
import { useCopying } from "~/components/copy-field";
import { Panel, PanelSection } from "~/components/panel";
import { Pill } from "~/components/pill";
import { QueryState } from "~/components/query-state";
import { useSurvey } from "~/features/survey/survey-layout";
import { formatNumber } from "~/text/quantities";
import { listPlainWords } from "~/text/words";
import classes from "./reports.module.css";
import { KIND_DESCRIPTIONS, TEMPLATE_KINDS } from "./template-kinds";

const MAX_SHOWN_COUNT = 200;

const SYNTAX_EXAMPLES = [
  ["{name:value}", "The stored value instead of a choice’s label"],
  ["{name:label}", "The question’s label"],
  ["{photo:5cm}", "A picture whose longer side is 5 cm"],
  ["{#if name}…{/if}", "Only when it is answered. Use unless for the opposite"],
  ["{#if name = value}…{/if}", "Only for that answer. Also !=, <, <=, > and >="],
  ["{#repeat}…{/repeat}", "Once for each row. From a table row’s first cell to its last, it repeats the row"],
];

function formatPlaceholder({ name, type }: Placeholder): string {
  return type === "loop" ? `{#${name}}{/${name}}` : `{${name}}`;
}

function searchPlaceholders(placeholders: Placeholder[], searchText: string): Placeholder[] {
  const searchWords = listPlainWords(searchText);
  return placeholders.filter(({ name, label }) => {
    const text = listPlainWords(`${name} ${label}`).join(" ");
    return searchWords.every((word) => text.includes(word));
  });
}

function PlaceholderRow({ placeholder }: { placeholder: Placeholder }): ReactNode {
  const { label, type, loopName } = placeholder;
  const text = formatPlaceholder(placeholder);
  const { copy, isCopied } = useCopying();
  const action = isCopied ? "Copied" : "Copy";
  const Icon = isCopied ? IoCheckmark : IoCopyOutline;
  return (
    <li className={classes.placeholder} data-is-nested={loopName !== null}>
      <div>
        <Code dir="ltr">{text}</Code>
        <Text size="xs" c="dimmed" mt={2}>
          {label}
          {loopName !== null && ` · Inside ${loopName}`}
        </Text>
      </div>
      {type !== "text" && <Pill tone="neutral">{type === "loop" ? "Loop" : "Picture"}</Pill>}
      <Tooltip label={action}>
        <ActionIcon aria-label={`${action} ${text}`} flex="none" onClick={() => copy(text)}>
          <Icon size={16} aria-hidden />
        </ActionIcon>
      </Tooltip>
    </li>
  );
}

function PlaceholderList({ placeholders }: { placeholders: Placeholder[] }): ReactNode {
  if (placeholders.length === 0) {
    return (
      <Text size="sm" c="dimmed" ta="center" p="xl" role="status">
        No placeholder matches. Try a question’s name or a word of its label.
      </Text>
    );
  }
  return (
    <ul className={classes.placeholders}>
      {placeholders.slice(0, MAX_SHOWN_COUNT).map((placeholder) => (
        <PlaceholderRow key={`${placeholder.loopName ?? ""} ${placeholder.name}`} placeholder={placeholder} />
      ))}
      {placeholders.length > MAX_SHOWN_COUNT && (
        <Text component="li" size="xs" c="dimmed" ta="center" p="sm">
          Search to find the other {formatNumber(placeholders.length - MAX_SHOWN_COUNT)}.
        </Text>
      )}
    </ul>
  );
}

function SyntaxGuide(): ReactNode {
  return (
    <details className={classes.guide}>
      <summary>Conditions, loops and sizes</summary>
      <dl>
        {SYNTAX_EXAMPLES.map(([example, meaning]) => (
          <div key={example}>
            <dt>
              <Code>{example}</Code>
            </dt>
            <dd>{meaning}</dd>
          </div>
        ))}
      </dl>
    </details>
  );
}

export function PlaceholderReference(): ReactNode {
  const { id, version } = useSurvey();
  const [kind, setKind] = useState<TemplateKind>("response");
  const [searchText, setSearchText] = useState("");
  const query = useQuery(getPlaceholderListQuery(id, version, kind));
  return (
    <Panel title="Placeholders" description="Copy one into your template where its answer should appear.">
      <PanelSection>
        <Group gap="xs">
          <TextInput
            type="search"
            aria-label="Search placeholders"
            placeholder="Search"
            leftSection={<IoSearchOutline size={16} aria-hidden />}
            value={searchText}
            onChange={(event) => setSearchText(event.target.value)}
            flex="1 1 8.75rem"
          />
          <SegmentedControl
            aria-label="Kind of template"
            data={TEMPLATE_KINDS.map((value) => ({ value, label: KIND_DESCRIPTIONS[value].label }))}
            value={kind}
            onChange={setKind}
          />
        </Group>
      </PanelSection>
      <QueryState query={query}>
        {(placeholders) => (
          <PlaceholderList key={kind} placeholders={searchPlaceholders(placeholders, searchText)} />
        )}
      </QueryState>
      <PanelSection>
        <SyntaxGuide />
      </PanelSection>
    </Panel>
  );
}
