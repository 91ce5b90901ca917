import type { Geopoint } from "@cairnfield/form-engine";
import { useQuery } from "@tanstack/react-query";
import { fromLonLat } from "ol/proj";
import View from "ol/View";
import { useEffect, useMemo, type ReactNode } from "react";
import { IoLocation } from "react-icons/io5";
import { getSurveyMapQuery } from "~/api/surveys";
import { createMapLayers } from "~/components/map/map-layers";
import { useOpenLayersMap } from "~/components/map/use-open-layers-map";
import classes from "./print.module.css";

const STREET_ZOOM = 16;
// Without layers there are only country outlines.
const COUNTRY_ZOOM = 4;

/** A fixed map, centred on the response. */
export function PrintMap({
  surveyId,
  geopoint: { lat, lon },
}: {
  surveyId: string;
  geopoint: Geopoint;
}): ReactNode {
  const layers = useQuery(getSurveyMapQuery(surveyId)).data?.layers;
  const zoom = layers?.some(({ visible }) => visible) ? STREET_ZOOM : COUNTRY_ZOOM;
  const view = useMemo(() => new View({ center: fromLonLat([lon, lat]), zoom }), [lat, lon, zoom]);
  const { containerRef, map } = useOpenLayersMap({ view });
  useEffect(() => map.setLayers(createMapLayers(layers ?? [])), [map, layers]);

  return (
    <div className={classes.mapFrame} role="img" aria-label="Map of the response's location">
      <div ref={containerRef} className={classes.map} inert />
      <IoLocation className={classes.pin} size={34} aria-hidden />
    </div>
  );
}
