import {
  CenteredTextSymbolizer,
  exp,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
  type LabelRule,
  type PaintRule,
} from "protomaps-leaflet";
import { OVERVIEW_MAX_ZOOM, WORLD_MAX_ZOOM } from "./coverage";

const LIGHT_PALETTE = {
  land: "#F0ECE5",
  water: "#B9D8E8",
  park: "#D2E5C6",
  building: "#E6E0D6",
  road: "#FFFFFF",
  majorRoad: "#FBE2BD",
  majorRoadCasing: "#FFFFFF",
  railway: "#DAD3C8",
  border: "#C4BBAE",
  text: "#5F5852",
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  land: "#171513",
  water: "#15262F",
  park: "#1B2A20",
  building: "#1E1B19",
  road: "#262320",
  majorRoad: "#3B3127",
  majorRoadCasing: "#262320",
  railway: "#292522",
  border: "#3F3A36",
  text: "#B5AFAA",
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** The zoom at which the extract replaces the world layers. */
const EXTRACT_MIN_ZOOM = 10;
/** Indexed by zoom. Higher zoom levels label every city. */
const MIN_CITY_PRIORITIES = [Infinity, Infinity, 2e7, 5e6, 1.5e6, 3e5, 1e5, 5e4, 2e4];

type LineWidth = number | ((zoom: number) => number);

function interpolateWidth(widthAtZoom12: number, widthAtZoom17: number): LineWidth {
  return exp(1.5, [
    [12, widthAtZoom12],
    [17, widthAtZoom17],
  ]);
}

function createFillRule(dataLayer: string, fill: string): PaintRule {
  return { dataLayer, symbolizer: new PolygonSymbolizer({ fill }) };
}

function createLineRule(dataLayer: string, color: string, width: LineWidth): PaintRule {
  const symbolizer = new LineSymbolizer({ color, width, lineCap: "round", lineJoin: "round" });
  return { dataLayer, symbolizer };
}

/** Rules are painted in order, bottom layer first. */
export function createPaintRules(palette: Palette): PaintRule[] {
  const { land, water, park, building, road, majorRoad, majorRoadCasing, railway, border } =
    palette;
  return [
    { ...createFillRule("land", land), maxzoom: WORLD_MAX_ZOOM },
    { ...createFillRule("sea", water), minzoom: WORLD_MAX_ZOOM + 1, maxzoom: OVERVIEW_MAX_ZOOM },
    { ...createFillRule("lakes", water), maxzoom: 8 },
    { ...createLineRule("borders", border, 0.6), minzoom: 1, maxzoom: 8 },
    { ...createFillRule("extractLand", land), minzoom: EXTRACT_MIN_ZOOM },
    { ...createFillRule("extractSea", water), minzoom: EXTRACT_MIN_ZOOM },
    // The outline covers the antialiasing seam between the extract's sea and the world's.
    { ...createLineRule("extractSea", water, 1), minzoom: EXTRACT_MIN_ZOOM },
    { ...createFillRule("islands", land), minzoom: EXTRACT_MIN_ZOOM },
    { ...createFillRule("parks", park), minzoom: 11 },
    { ...createFillRule("water", water), minzoom: EXTRACT_MIN_ZOOM },
    { ...createLineRule("waterways", water, 1.5), minzoom: 13 },
    { ...createLineRule("railways", railway, 0.7), minzoom: 13 },
    { ...createLineRule("paths", road, interpolateWidth(0, 1.4)), minzoom: 16 },
    { ...createLineRule("serviceRoads", road, interpolateWidth(0, 3)), minzoom: 16 },
    { ...createFillRule("buildings", building), minzoom: 14 },
    // A land-coloured outline separates adjoining buildings.
    { ...createLineRule("buildings", land, interpolateWidth(0, 1.6)), minzoom: 15 },
    { ...createLineRule("minorRoads", road, interpolateWidth(0.5, 10)), minzoom: 12 },
    { ...createLineRule("majorRoads", majorRoadCasing, interpolateWidth(2.5, 18)), minzoom: 12 },
    { ...createLineRule("majorRoads", majorRoad, interpolateWidth(1.5, 14)), minzoom: 11 },
  ];
}

/** Earlier rules win where labels collide. */
export function createLabelRules(palette: Palette, fontFamily: string): LabelRule[] {
  const text = { fill: palette.text, stroke: palette.land, width: 1.5, font: `12px ${fontFamily}` };
  const roadSymbolizer = new LineLabelSymbolizer({
    ...text,
    width: 2.5,
    position: LineLabelPlacement.Center,
  });
  return [
    {
      dataLayer: "cities",
      maxzoom: OVERVIEW_MAX_ZOOM,
      filter: (zoom, { props }) => Number(props.priority) >= (MIN_CITY_PRIORITIES[zoom] ?? 0),
      sort: (left, right) => Number(right.priority) - Number(left.priority),
      symbolizer: new Padding(6, new CenteredTextSymbolizer(text)),
    },
    {
      dataLayer: "districts",
      minzoom: 14,
      maxzoom: 14,
      symbolizer: new Padding(6, new CenteredTextSymbolizer(text)),
    },
    { dataLayer: "majorRoads", minzoom: 15, symbolizer: roadSymbolizer },
    { dataLayer: "minorRoads", minzoom: 16, symbolizer: roadSymbolizer },
  ];
}
