import { parseCoordinate, splitCoordinatePair, type Geopoint } from "@cairnfield/form-engine";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ContentColumn } from "@/components/shared/screen";
import { spacing } from "@/constants/design-tokens";
import { useAddressSearch } from "@/hooks/use-address-search";
import type { MapController } from "@/hooks/use-map";
import type { AddressMatch } from "@/lib/api/geocode";
import type { Bounds } from "@/lib/geo/web-mercator";
import { AddressResults } from "./address-results";
import { AddressSearchBar } from "./address-search-bar";
import { LayerSheet } from "./layer-sheet";
import { MapButton } from "./map-button";
import { MapTools, type MapSheetName } from "./map-tools";
import { OfflineSheet } from "./offline-sheet";

interface MapControlsProps {
  map: MapController;
  /** Lists the responses among the layers that can be switched off. */
  hasResponseLayer?: boolean;
  startsWithSearch?: boolean;
  onSearchResult: (geopoint: Geopoint) => void;
  onSelectBookmark: (bounds: Bounds) => void;
  onBack: () => void;
  /** Further round buttons. */
  children?: ReactNode;
}

function findTypedGeopoint(query: string): Geopoint | undefined {
  const pair = splitCoordinatePair(query);
  const lat = parseCoordinate(pair?.lat ?? "", "lat").degrees;
  const lon = parseCoordinate(pair?.lon ?? "", "lon").degrees;
  return lat === undefined || lon === undefined ? undefined : { lat, lon, accuracyM: null, source: "manual" };
}

/** What floats over a full-screen map: back, search, and the round buttons with their sheets. */
export function MapControls({
  map,
  hasResponseLayer = false,
  startsWithSearch = false,
  onSearchResult,
  onSelectBookmark,
  onBack,
  children,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { survey, viewport, isUnavailable } = map;
  const search = useAddressSearch(map.surveyKey);
  const [query, setQuery] = useState("");
  const [sheetName, setSheetName] = useState<MapSheetName>();
  const hasResults = search.state.status === "found" || search.state.status === "failed";

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    search.resetSearch();
  }

  function submitQuery(): void {
    Keyboard.dismiss();
    const typedGeopoint = findTypedGeopoint(query);
    if (typedGeopoint) onSearchResult(typedGeopoint);
    else if (query.trim() !== "") search.startSearch(query.trim());
  }

  function selectMatch({ lat, lon, label }: AddressMatch): void {
    changeQuery(label);
    onSearchResult({ lat, lon, accuracyM: null, source: "search" });
  }

  function selectBookmark(bounds: Bounds): void {
    setSheetName(undefined);
    onSelectBookmark(bounds);
  }

  return (
    <View
      style={[
        styles.overlay,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.content}>
        {survey.webMap.hasAddressSearch ? (
          <ContentColumn style={styles.search}>
            <AddressSearchBar
              query={query}
              isBusy={search.state.status === "searching"}
              startsFocused={startsWithSearch}
              onChangeQuery={changeQuery}
              onSubmit={submitQuery}
              onBack={onBack}
            />
            <AddressResults state={search.state} onSelect={selectMatch} onRetry={submitQuery} />
          </ContentColumn>
        ) : (
          <View style={styles.backButton}>
            <MapButton icon="arrow-back" label={t("map.close")} onPress={onBack} />
          </View>
        )}
        {!hasResults && !isUnavailable && (
          <MapTools
            map={map}
            hasResponseLayer={hasResponseLayer}
            openSheetName={sheetName}
            onOpenSheet={setSheetName}
          >
            {children}
          </MapTools>
        )}
      </View>
      {(sheetName === "layers" || sheetName === "bookmarks") && (
        <LayerSheet
          map={map}
          hasResponseLayer={hasResponseLayer}
          startsWithBookmarks={sheetName === "bookmarks"}
          onSelectBookmark={selectBookmark}
          onClose={() => setSheetName(undefined)}
        />
      )}
      {sheetName === "offline" && viewport && (
        <OfflineSheet
          map={map}
          viewport={viewport}
          onShowArea={selectBookmark}
          onClose={() => setSheetName(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: "box-none" },
  content: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: "box-none",
  },
  search: { flexShrink: 1, gap: spacing.md, pointerEvents: "box-none" },
  backButton: { alignSelf: "flex-start" },
});
