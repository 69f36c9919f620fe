import {
  KM_PER_LAT_DEGREE,
  getDistanceKm,
  toRadians,
  type Coordinates,
} from '@farol/core';

/** About 500 m, so that most searches within tens of metres read one cell. */
const CELL_DEGREES = 0.005;

function getCellIndex(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

function listCellIndexes(degrees: number, marginDegrees: number): number[] {
  const indexes: number[] = [];
  const lastIndex = getCellIndex(degrees + marginDegrees);
  for (
    let index = getCellIndex(degrees - marginDegrees);
    index <= lastIndex;
    index++
  ) {
    indexes.push(index);
  }
  return indexes;
}

/** Finds the items within `radiusKm` of a point, through a grid. */
export class SpatialIndex<Item extends Coordinates> {
  private readonly itemsByCellKey = new Map<string, Item[]>();

  constructor(private readonly radiusKm: number, items: Item[] = []) {
    items.forEach(item => this.addItem(item));
  }

  addItem(item: Item): void {
    const cellKey = `${getCellIndex(item.lat)},${getCellIndex(item.lon)}`;
    const cellItems = this.itemsByCellKey.get(cellKey) ?? [];
    cellItems.push(item);
    this.itemsByCellKey.set(cellKey, cellItems);
  }

  listNeighbours(point: Coordinates): Item[] {
    const latMargin = this.radiusKm / KM_PER_LAT_DEGREE;
    // The quotient is unbounded at the poles.
    const lonMargin = Math.min(180, latMargin / Math.cos(toRadians(point.lat)));
    const candidates: Item[] = [];
    for (const latIndex of listCellIndexes(point.lat, latMargin)) {
      for (const lonIndex of listCellIndexes(point.lon, lonMargin)) {
        candidates.push(
          ...(this.itemsByCellKey.get(`${latIndex},${lonIndex}`) ?? []),
        );
      }
    }
    return candidates.filter(
      item => getDistanceKm(point, item) <= this.radiusKm,
    );
  }
}
