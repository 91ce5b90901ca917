import type { Database } from "./db/database.ts";
import type { ServiceDependencies } from "./dependencies.ts";
import type { OutboundClient } from "./http/outbound-client.ts";
import { AddressService } from "./modules/addresses/service.ts";
import type { AuthService } from "./modules/auth/service.ts";
import { GeocodingService } from "./modules/geocoding/service.ts";
import { LayerService } from "./modules/layers/service.ts";
import { SourceResolver } from "./modules/layers/source-resolver.ts";
import { ProjectionService } from "./modules/projections/service.ts";
import { TileAccessService } from "./modules/tiles/access-service.ts";
import { TileCache } from "./modules/tiles/cache.ts";
import { TileRenderer } from "./modules/tiles/renderer.ts";
import { TileService } from "./modules/tiles/service.ts";
import { WebMapService } from "./modules/web-maps/service.ts";
import { SurveyMapService } from "./modules/web-maps/survey-map-service.ts";
import { BYTES_PER_MEGABYTE } from "./units.ts";

export interface MapServices {
  addressService: AddressService;
  geocodingService: GeocodingService;
  layerService: LayerService;
  projectionService: ProjectionService;
  surveyMapService: SurveyMapService;
  tileAccessService: TileAccessService;
  tileService: TileService;
  webMapService: WebMapService;
}

export function createMapServices(
  { config, workers, clock, logger }: ServiceDependencies,
  database: Database,
  outboundClient: OutboundClient,
  authService: AuthService,
): MapServices {
  const projectionService = new ProjectionService(workers);
  const addressService = new AddressService(database, clock, workers, projectionService);
  const geocodingService = new GeocodingService(config, logger, outboundClient, addressService);
  const sourceResolver = new SourceResolver(outboundClient, workers, projectionService);
  const tileCache = new TileCache(database, clock, config.TILE_CACHE_MEGABYTES * BYTES_PER_MEGABYTE);
  const tileRenderer = new TileRenderer(database, workers, outboundClient);
  return {
    addressService,
    geocodingService,
    layerService: new LayerService(database, workers, sourceResolver, config.PUBLIC_URL),
    projectionService,
    surveyMapService: new SurveyMapService(database, config, geocodingService),
    tileAccessService: new TileAccessService(database, config, authService),
    tileService: new TileService(logger, tileCache, tileRenderer),
    webMapService: new WebMapService(database, projectionService, config.PUBLIC_URL),
  };
}
