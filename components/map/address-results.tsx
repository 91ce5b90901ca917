import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { radius } from "@/constants/design-tokens";
import type { AddressSearchState } from "@/hooks/use-address-search";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useFailureText } from "@/hooks/use-failure-text";
import { useAppSelector } from "@/hooks/use-store";
import type { AddressMatch } from "@/lib/api/geocode";
import { selectIsOffline } from "@/store/sync-slice";
import { FloatingSurface } from "./map-button";

interface AddressResultsProps {
  state: AddressSearchState;
  onSelect: (match: AddressMatch) => void;
  onRetry: () => void;
}

export function AddressResults({ state, onSelect, onRetry }: AddressResultsProps): ReactNode {
  const { t } = useTranslation();
  const describeFailure = useFailureText();
  const isOffline = useAppSelector(selectIsOffline);
  const matchCount = state.status === "found" ? state.matches.length : 0;
  useAnnouncement(matchCount > 0 ? t("map.search.matchCount", { count: matchCount }) : undefined);
  if (state.status !== "found" && state.status !== "failed") return null;

  function renderFailure(message: string): ReactNode {
    if (isOffline) {
      const texts = { title: t("map.search.offline.title"), message: t("map.search.offline.message") };
      return <Notice {...texts} tone="warning" icon="cloud-offline-outline" />;
    }
    const action = { label: t("common.tryAgain"), onPress: onRetry };
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={t("map.search.failed")}
        message={message}
        action={action}
      />
    );
  }

  function renderMatches(matches: AddressMatch[]): ReactNode {
    if (matches.length === 0) {
      const texts = { title: t("map.search.noMatches.title"), message: t("map.search.noMatches.message") };
      return <Notice {...texts} tone="neutral" icon="search-outline" />;
    }
    return matches.map((match, index) => (
      <ListRow
        key={index}
        title={match.label}
        leading={<IconTile icon="location-outline" size={36} isRound />}
        isFirst={index === 0}
        isLast={index === matches.length - 1}
        onPress={() => onSelect(match)}
      />
    ));
  }

  return (
    <FloatingSurface style={styles.results}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} style={styles.list}>
        {state.status === "found"
          ? renderMatches(state.matches)
          : renderFailure(state.failure ? describeFailure(state.failure) : t("errors.local.message"))}
      </ScrollView>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  results: { flexShrink: 1, borderRadius: radius.panel },
  list: { flexGrow: 0, borderRadius: radius.panel },
});
