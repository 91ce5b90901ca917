import type { Geopoint } from "@cairnfield/form-engine";
import { ActionIcon, Stack, Text } from "@mantine/core";
import { useState, type ReactNode, type SyntheticEvent } from "react";
import { useTranslation } from "react-i18next";
import { IoLocationOutline, IoSearch } from "react-icons/io5";
import { client, readReply, type Schemas } from "~/api/client";
import { Notice } from "~/components/notice";
import controls from "../controls/controls.module.css";
import { FormButton } from "../controls/form-button";
import { useFormHost } from "../state/form-context";

type Search =
  { status: "idle" | "searching" | "failed" } | { status: "done"; matches: Schemas["GeocodeResult"][] };

export function AddressSearch({ onPick }: { onPick: (geopoint: Geopoint) => void }): ReactNode {
  const { t } = useTranslation();
  const { publicCode } = useFormHost();
  const [query, setQuery] = useState("");
  const [search, setSearch] = useState<Search>({ status: "idle" });
  const matches = search.status === "done" ? search.matches : undefined;

  function searchAddresses(event: SyntheticEvent): void {
    event.preventDefault();
    if (query.trim() === "" || search.status === "searching") return;
    setSearch({ status: "searching" });
    const credentials = publicCode === undefined ? "same-origin" : "omit";
    readReply(client.GET("/geocode", { params: { query: { q: query, publicCode } }, credentials })).then(
      (results) => setSearch({ status: "done", matches: results }),
      () => setSearch({ status: "failed" }),
    );
  }

  return (
    <Stack gap={8}>
      <form role="search" className={controls.fieldFrame} onSubmit={searchAddresses}>
        <input
          className={controls.field}
          autoFocus
          enterKeyHint="search"
          aria-label={t("web.location.search")}
          placeholder={t("web.location.search")}
          value={query}
          onChange={(event) => setQuery(event.target.value)}
        />
        <span className={controls.fieldAction}>
          <ActionIcon
            type="submit"
            size={48}
            radius="sm"
            variant="light"
            color="primary"
            loading={search.status === "searching"}
            aria-label={t("web.location.searchSubmit")}
          >
            <IoSearch size={20} aria-hidden />
          </ActionIcon>
        </span>
      </form>
      {search.status === "failed" && <Notice tone="warning">{t("web.location.searchFailed")}</Notice>}
      {matches?.length === 0 && (
        <Text role="status" size="sm" c="dimmed">
          {t("web.location.noMatches")}
        </Text>
      )}
      {matches?.map(({ lat, lon, label }, index) => (
        <FormButton
          key={index}
          variant="default"
          justify="flex-start"
          fw={500}
          ta="start"
          icon={IoLocationOutline}
          onClick={() => onPick({ lat, lon, accuracyM: null, source: "search" })}
        >
          {label}
        </FormButton>
      ))}
    </Stack>
  );
}
