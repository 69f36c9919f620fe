import type { Attribution } from '../references';
import {
  PUBLICATIONS,
  type Publication,
  type PublicationId,
} from './content/publications';

const REVIEW_DATE = '2027-01-08';

function listPublications(publicationIds: PublicationId[]): Publication[] {
  return [...new Set(publicationIds)].map(id => PUBLICATIONS[id]);
}

/** Cites every page, including those that only relay a listed source. */
export function createFullAttribution(
  publicationIds: PublicationId[],
): Attribution {
  const publications = listPublications(publicationIds);
  return {
    sourceIds: [
      ...new Set(publications.flatMap(({ sourceId }) => sourceId ?? [])),
    ],
    references: publications,
    reviewedAt: REVIEW_DATE,
  };
}

/** Names only the authors of the advice, and omits the pages that relay a listed source. */
export function createShortAttribution(
  publicationIds: PublicationId[],
): Attribution {
  return {
    ...createFullAttribution(publicationIds),
    references: listPublications(publicationIds).filter(
      ({ sourceId }) => !sourceId,
    ),
  };
}
