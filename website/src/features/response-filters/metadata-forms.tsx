import { Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { Dataset } from "~/api/datasets";
import { getAuthorsQuery } from "~/api/response-table";
import { QueryState } from "~/components/query-state";
import { useSurvey } from "~/features/survey/survey-layout";
import { ANONYMOUS_AUTHOR_NAME } from "~/text/fallback-names";
import { FilterForm, MAX_FILTER_VALUE_COUNT } from "./filter-form";
import { Checklist, type Option } from "./option-lists";
import { useResponseFilter } from "./use-response-filter";

const ANONYMOUS_OPTION = {
  value: "anonymous",
  label: ANONYMOUS_AUTHOR_NAME,
  description: "Through the public link",
};

interface ChecklistFormProps {
  title: string;
  listLabel: string;
  options: Option[];
  initialValues: string[];
  onApply: (values: string[]) => void;
}

function ChecklistForm({ title, listLabel, options, initialValues, onApply }: ChecklistFormProps): ReactNode {
  const [values, setValues] = useState(initialValues);
  return (
    <FilterForm title={title} onApply={values.length > 0 ? () => onApply(values) : undefined}>
      {options.length === 0 ? (
        <Text size="sm" c="dimmed">
          Nobody has sent a response yet.
        </Text>
      ) : (
        <Checklist
          label={listLabel}
          options={options}
          selectedValues={values}
          maxSelectedCount={MAX_FILTER_VALUE_COUNT}
          onChange={setValues}
        />
      )}
    </FilterForm>
  );
}

export function AuthorForm({ onDone }: { onDone: () => void }): ReactNode {
  const { state, updateFilter } = useResponseFilter();
  return (
    <QueryState query={useQuery(getAuthorsQuery(useSurvey().id))}>
      {({ members, hasAnonymous }) => (
        <ChecklistForm
          title="Submitted by"
          listLabel="Members"
          options={[
            ...(hasAnonymous ? [ANONYMOUS_OPTION] : []),
            ...members.map(({ id, displayName, email }) => ({
              value: id,
              label: displayName,
              description: email,
            })),
          ]}
          initialValues={state.userIds?.map((id) => id ?? ANONYMOUS_OPTION.value) ?? []}
          onApply={(values) => {
            updateFilter({
              userIds: values.map((value) => (value === ANONYMOUS_OPTION.value ? null : value)),
            });
            onDone();
          }}
        />
      )}
    </QueryState>
  );
}

export function VersionForm({ dataset, onDone }: { dataset: Dataset; onDone: () => void }): ReactNode {
  const { state, updateFilter } = useResponseFilter();
  return (
    <ChecklistForm
      title="Survey version"
      listLabel="Versions"
      options={dataset.versions
        .toReversed()
        .map((version) => ({ value: String(version), label: `Version ${version}` }))}
      initialValues={state.versions?.map(String) ?? []}
      onApply={(values) => {
        updateFilter({ versions: values.map(Number) });
        onDone();
      }}
    />
  );
}
