import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ResponseRow, type ResponseRowProps } from "@/components/responses/response-row";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import type { ResponseLocation } from "@/lib/db/repositories/response-location-repository";
import { useFindResponseQuery } from "@/store/local-data-api";

// A longer list is virtualized, which needs the sheet's full height.
const MAX_SHORT_LIST_LENGTH = 8;

interface ClusterSheetProps {
  locations: ResponseLocation[];
  onSelect: (location: ResponseLocation) => void;
  onClose: () => void;
}

function StoredResponseRow({
  responseId,
  ...rowProps
}: Omit<ResponseRowProps, "response"> & { responseId: string }): ReactNode {
  const { currentData: response } = useFindResponseQuery(responseId);
  return <View style={styles.row}>{response && <ResponseRow {...rowProps} response={response} />}</View>;
}

/** Lists responses that are too close together for any zoom to separate. */
export function ClusterSheet({ locations, onSelect, onClose }: ClusterSheetProps): ReactNode {
  const { t } = useTranslation();
  const isLong = locations.length > MAX_SHORT_LIST_LENGTH;

  function renderRow(location: ResponseLocation, index: number): ReactElement {
    return (
      <StoredResponseRow
        key={location.id}
        responseId={location.id}
        isFirst={index === 0}
        isLast={index === locations.length - 1}
        onPress={() => onSelect(location)}
      />
    );
  }

  return (
    <BottomSheet
      title={t("map.responses.here", { count: locations.length })}
      isFullHeight={isLong}
      onClose={onClose}
    >
      {isLong ? (
        <FlashList data={locations} renderItem={({ item, index }) => renderRow(item, index)} />
      ) : (
        <View>{locations.map(renderRow)}</View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 63 } });
