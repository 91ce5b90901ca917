import type { Sharp } from "sharp";
import { createFeature, getEnclosingBounds, intersectsBounds, type Feature } from "./features";
import { listGridCorners, unprojectFromGrid, type GridExtent } from "./national-grid";
import { drawFeatures, drawText, rasterizeElements } from "./svg";
import { TOWN } from "./town";
import type { Viewport } from "./viewport";

export const PLAN_EXTENT: GridExtent = { xmin: 258_000, ymin: 315_000, xmax: 261_000, ymax: 318_000 };
export const PLAN_BOUNDS = getEnclosingBounds(listGridCorners(PLAN_EXTENT));

const GRID_COLOR = "#1663b0";
const OUTLINE_COLOR = "#3f444c";
const MAX_DETAIL_METERS_PER_PIXEL = 4;
const MAX_REFERENCE_METERS_PER_PIXEL = 1;

function listMultiples(min: number, max: number, step: number): number[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

function buildGrid(spacingM: number): { lines: Feature[]; intersections: Feature[] } {
  const { xmin, ymin, xmax, ymax } = PLAN_EXTENT;
  const eastings = listMultiples(xmin, xmax, spacingM);
  const northings = listMultiples(ymin, ymax, spacingM);
  const paths = [
    ...eastings.map((x) => northings.map((y) => unprojectFromGrid(x, y))),
    ...northings.map((y) => eastings.map((x) => unprojectFromGrid(x, y))),
  ];
  return {
    lines: paths.map((path) => createFeature("LineString", "grid", [path])),
    intersections: eastings.flatMap((x) =>
      northings.map((y) => ({
        ...createFeature("Point", "grid", [[unprojectFromGrid(x, y)]]),
        name: `${x} ${y}`,
      })),
    ),
  };
}

const KILOMETER_GRID = buildGrid(1000);
const DETAIL_GRID = buildGrid(200);

function drawGridReferences(viewport: Viewport): string[] {
  return DETAIL_GRID.intersections
    .filter(({ bounds }) => intersectsBounds(bounds, viewport.bounds))
    .map(({ name, bounds }) => {
      const { x, y } = viewport.projectToPixel({ lat: bounds.north, lon: bounds.west });
      return drawText(name ?? "", { x, y: y - 8 }, 0, {
        fill: GRID_COLOR,
        "font-size": 10,
        "word-spacing": 4,
      });
    });
}

/** Building outlines and the National Grid, on a transparent background. */
export function renderSurveyPlan(viewport: Viewport): Sharp {
  const { metersPerPixel } = viewport;
  const buildingStyle = {
    fill: OUTLINE_COLOR,
    "fill-opacity": 0.15,
    stroke: OUTLINE_COLOR,
    "stroke-width": Math.min(1 / metersPerPixel, 1),
  };
  const detailLines = metersPerPixel <= MAX_DETAIL_METERS_PER_PIXEL ? DETAIL_GRID.lines : [];
  return rasterizeElements(viewport, [
    drawFeatures(viewport, TOWN.buildings, buildingStyle),
    drawFeatures(viewport, KILOMETER_GRID.lines, { stroke: GRID_COLOR, "stroke-width": 1.5 }),
    drawFeatures(viewport, detailLines, { stroke: GRID_COLOR, "stroke-width": 0.7 }),
    ...(metersPerPixel <= MAX_REFERENCE_METERS_PER_PIXEL ? drawGridReferences(viewport) : []),
  ]);
}
