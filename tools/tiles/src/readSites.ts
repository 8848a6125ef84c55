import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { containsCoordinate, type Bounds, type Coordinate } from "./geometry";
import { createReadError, InputError } from "./InputError";

type SiteRow = { lat?: string; lng?: string };

async function readRows(path: string): Promise<SiteRow[]> {
  try {
    return parse<SiteRow>(await readFile(path), {
      bom: true,
      columns: true,
      skipEmptyLines: true,
      trim: true,
    });
  } catch (error) {
    throw createReadError(path, "CSV", error);
  }
}

/** Reads the `lat` and `lng` columns of the CSV file at `path`. */
export async function readSites(path: string, extractBounds: Bounds): Promise<Coordinate[]> {
  const rows = await readRows(path);
  if (rows.length === 0) throw new InputError(`"${path}" lists no sites.`);

  return rows.map(({ lat, lng }, index) => {
    if (lat === undefined || lng === undefined) {
      throw new InputError(`"${path}" needs a header row with the columns "lat" and "lng".`);
    }
    const location = `"${path}" row ${index + 2}`;
    const coordinate: Coordinate = [Number(lng), Number(lat)];
    if (lat === "" || lng === "" || !coordinate.every(Number.isFinite)) {
      throw new InputError(`${location}: lat "${lat}" and lng "${lng}" must be decimal degrees.`);
    }
    if (!containsCoordinate(extractBounds, coordinate)) {
      const [west, south, east, north] = extractBounds.map((edge) => edge.toFixed(4));
      throw new InputError(
        `${location}: lat ${lat}, lng ${lng} is outside the extract ` +
          `(lat ${south} to ${north}, lng ${west} to ${east}).`,
      );
    }
    return coordinate;
  });
}
