import { ActionIcon, Button, Loader, Tooltip } from "@mantine/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import LayerGroup from "ol/layer/Group";
import View from "ol/View";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { IoScanOutline } from "react-icons/io5";
import type { DatasetQuestion, ResponseFilter } from "~/api/datasets";
import { getMapPointsQuery, getMapSummaryQuery, type MapWindow } from "~/api/response-map";
import { getSurveyMapQuery } from "~/api/surveys";
import { createMapLayers } from "~/components/map/map-layers";
import { useIsLoadingTiles } from "~/components/map/use-is-loading-tiles";
import { useOpenLayersMap } from "~/components/map/use-open-layers-map";
import { useSurvey } from "~/features/survey/survey-layout";
import { getFitPadding } from "./fit-padding";
import { MapLegend } from "./map-legend";
import classes from "./response-map.module.css";
import { SelectionMarker } from "./selection-marker";
import { fitMapToArea, useMapWindow, type AreaListener } from "./use-map-window";
import { usePointLayer } from "./use-point-layer";

const MAX_FIT_ZOOM = 17;
const WORLD_WINDOW: MapWindow = { area: { west: -180, south: -90, east: 180, north: 90 }, zoom: 0 };
const VIEW_OPTIONS = { center: [0, 0], zoom: 1, maxZoom: 20, multiWorld: true, enableRotation: false };

interface MapSelection {
  lat: number;
  lon: number;
  label: string;
}

interface ResponseMapProps {
  /** With `onAreaChange`, its `area` only sets the first view, so that the map can be panned beyond it. */
  filter: ResponseFilter;
  colorQuestion: DatasetQuestion | undefined;
  /** Ringed, labelled and brought into view. */
  selection?: MapSelection;
  onSelect: (responseId: string) => void;
  /** Called with the visible area after each move or resize. */
  onAreaChange?: AreaListener;
  /** Controls to show beside the zoom buttons. */
  children?: ReactNode;
}

/** Fills its parent, which sets the height. */
export function ResponseMap(props: ResponseMapProps): ReactNode {
  const { filter, colorQuestion, selection, onSelect, onAreaChange, children } = props;
  const { id: surveyId } = useSurvey();
  const [view] = useState(() => new View(VIEW_OPTIONS));
  const { containerRef, map } = useOpenLayersMap({ view });

  const fixedArea = onAreaChange ? undefined : filter.area;
  const request = { filter: { ...filter, area: fixedArea }, colorQuestionName: colorQuestion?.name };
  const surveyMapQuery = useQuery(getSurveyMapQuery(surveyId));
  const summaryQuery = useQuery({
    ...getMapSummaryQuery(surveyId, request),
    placeholderData: keepPreviousData,
  });
  const summary = summaryQuery.data;
  const bounds = summary?.bounds;
  const controlsRef = useRef<HTMLDivElement>(null);

  function fitAllLocations(): void {
    const mapElement = map.getTargetElement();
    if (!bounds || !mapElement) return;
    // The legend may just have taken a row from the map.
    map.updateSize();
    const padding = getFitPadding(mapElement, controlsRef.current);
    fitMapToArea(map, bounds, { padding, maxZoom: MAX_FIT_ZOOM });
  }

  const mapWindow = useMapWindow(map, filter.area, bounds ? fitAllLocations : undefined, onAreaChange);
  const { area, zoom } = mapWindow ?? WORLD_WINDOW;
  const pointsQuery = useQuery({
    ...getMapPointsQuery(surveyId, { ...request, area: fixedArea ?? area, zoom }),
    enabled: mapWindow !== undefined,
    placeholderData: keepPreviousData,
  });
  usePointLayer(map, pointsQuery.data, colorQuestion, onSelect);

  const layers = surveyMapQuery.data?.layers;
  useEffect(() => {
    if (!layers) return;
    const group = new LayerGroup({ layers: createMapLayers(layers) });
    map.addLayer(group);
    return () => void map.removeLayer(group);
  }, [map, layers]);

  const isLoadingTiles = useIsLoadingTiles(map);
  const queries = [surveyMapQuery, summaryQuery, pointsQuery];
  const isLoading = isLoadingTiles || queries.some(({ isFetching }) => isFetching);
  const failedQueries = queries.filter(({ isError }) => isError);
  return (
    <div className={classes.frame}>
      <div ref={containerRef} className={classes.map} aria-busy={isLoading} />
      <div ref={controlsRef} className={classes.controls}>
        {children}
      </div>
      <div className={classes.actions}>
        {isLoading && <Loader size="xs" aria-hidden />}
        {bounds && (
          <Tooltip label="Show all locations">
            <ActionIcon variant="default" size={36} aria-label="Show all locations" onClick={fitAllLocations}>
              <IoScanOutline size={18} aria-hidden />
            </ActionIcon>
          </Tooltip>
        )}
      </div>
      {selection && mapWindow && <SelectionMarker map={map} {...selection} pansIntoView={!filter.area} />}
      {failedQueries.length > 0 && (
        <div className={classes.message} role="alert">
          The map could not be loaded.
          <Button
            size="compact-sm"
            variant="light"
            onClick={() => failedQueries.forEach(({ refetch }) => void refetch())}
          >
            Try again
          </Button>
        </div>
      )}
      {failedQueries.length === 0 && bounds === null && (
        <div className={classes.message}>No locations to show</div>
      )}
      {summary && bounds && colorQuestion && <MapLegend summary={summary} question={colorQuestion} />}
    </div>
  );
}
