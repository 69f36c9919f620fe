import {
  EARTH_RADIUS_KM,
  getDistanceKm,
  toRadians,
  type Coordinates,
} from '@farol/core';

/** Finds the items within `radiusKm` of a point. Items are bucketed in latitude bands of that height. */
export class SpatialIndex<Item extends Coordinates> {
  private readonly itemsByBandIndex = new Map<number, Item[]>();

  constructor(private readonly radiusKm: number, items: Item[] = []) {
    items.forEach(item => this.addItem(item));
  }

  addItem(item: Item): void {
    const bandIndex = this.getBandIndex(item);
    const bandItems = this.itemsByBandIndex.get(bandIndex) ?? [];
    bandItems.push(item);
    this.itemsByBandIndex.set(bandIndex, bandItems);
  }

  listNeighbours(point: Coordinates): Item[] {
    const bandIndex = this.getBandIndex(point);
    return [bandIndex - 1, bandIndex, bandIndex + 1].flatMap(
      index =>
        this.itemsByBandIndex
          .get(index)
          ?.filter(item => getDistanceKm(point, item) <= this.radiusKm) ?? [],
    );
  }

  private getBandIndex({ lat }: Coordinates): number {
    return Math.floor((toRadians(lat) * EARTH_RADIUS_KM) / this.radiusKm);
  }
}
