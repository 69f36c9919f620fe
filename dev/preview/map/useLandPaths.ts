/// <reference types="vite/client" />
import { useEffect, useState } from 'react';
import atlasUrl from 'world-atlas/countries-10m.json?url';
import { getCountryPolygons } from '../../worldAtlas';
import { toPathData } from './projection';

const COUNTRY_NAMES = ['Portugal', 'Spain', 'France', 'Morocco', 'Algeria'];

async function loadLandPaths(): Promise<string[]> {
  const atlas = await (await fetch(atlasUrl)).json();
  return COUNTRY_NAMES.map(name =>
    toPathData(getCountryPolygons(atlas, name).flat()),
  );
}

let landPathsPromise: Promise<string[]> | undefined;

/** Returns the SVG path data of Portugal and its neighbours, or null while it loads. */
export function useLandPaths(): string[] | null {
  const [landPaths, setLandPaths] = useState<string[] | null>(null);
  useEffect(() => {
    landPathsPromise ??= loadLandPaths();
    // As with Google Maps, a failure shows only as a map that never loads.
    landPathsPromise.then(setLandPaths, () => {
      landPathsPromise = undefined;
    });
  }, []);
  return landPaths;
}
