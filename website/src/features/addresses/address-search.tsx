import { Button, Group, Stack, Text, TextInput } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { IoLocationOutline, IoSearchOutline } from "react-icons/io5";
import { getAddressSearchQuery } from "~/api/addresses";
import type { Schemas } from "~/api/client";
import { describeError } from "~/api/error-text";

const DEGREE_DECIMAL_COUNT = 5;
const ERROR_TEXTS = {
  geocoder_unavailable: "Your list has no match, and the server’s own address service did not answer.",
};

function SearchResults({ results }: { results: Schemas["GeocodeResult"][] }): ReactNode {
  if (results.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        No address matches. Try fewer words.
      </Text>
    );
  }
  return (
    <Stack component="ul" aria-label="Matching addresses" gap="xs" m={0} p={0}>
      {results.map(({ label, lat, lon }, index) => (
        <Group component="li" key={index} gap="xs" wrap="nowrap" align="flex-start">
          <IoLocationOutline size={18} color="var(--cf-brand)" aria-hidden style={{ flex: "none" }} />
          <Group gap="0 12px" justify="space-between" flex={1} miw={0}>
            <Text size="sm" miw={0}>
              {label}
            </Text>
            <Text size="xs" c="dimmed">
              {lat.toFixed(DEGREE_DECIMAL_COUNT)}, {lon.toFixed(DEGREE_DECIMAL_COUNT)}
            </Text>
          </Group>
        </Group>
      ))}
    </Stack>
  );
}

/** Runs the search that the app's location question runs. */
export function AddressSearch(): ReactNode {
  const [typedText, setTypedText] = useState("");
  const [searchText, setSearchText] = useState("");
  const search = useQuery({ ...getAddressSearchQuery(searchText), enabled: searchText !== "", retry: false });

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        if (search.isError && typedText.trim() === searchText) void search.refetch();
        setSearchText(typedText.trim());
      }}
    >
      <Group gap="xs" align="flex-end" wrap="nowrap">
        <TextInput
          label="Try a search"
          placeholder="A number and a street"
          flex={1}
          maxLength={200}
          leftSection={<IoSearchOutline size={16} aria-hidden />}
          value={typedText}
          onChange={(event) => setTypedText(event.target.value)}
        />
        <Button type="submit" variant="default" loading={search.isLoading}>
          Search
        </Button>
      </Group>
      <Stack aria-live="polite" mt={search.isPending ? 0 : "sm"}>
        {search.isError && (
          <Text size="sm" c="var(--cf-error)">
            {describeError(search.error, ERROR_TEXTS)}
          </Text>
        )}
        {search.isSuccess && <SearchResults results={search.data} />}
      </Stack>
    </form>
  );
}
