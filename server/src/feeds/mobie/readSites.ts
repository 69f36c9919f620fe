import { SaxesParser, type SaxesTagPlain } from 'saxes';

/** The unvalidated text of one `energyInfrastructureSite` element. */
export interface SiteFields {
  id?: string;
  name?: string;
  latitude?: string;
  longitude?: string;
  street?: string;
  postcode?: string;
  city?: string;
  countryCode?: string;
  operator?: string;
  telephoneNumber?: string;
  isAlwaysOpen: boolean;
  connectors: { connectorType?: string; maxPowerAtSocket?: string }[];
}

const SITE_ELEMENT_NAME = 'energyInfrastructureSite';
/** Bounds the parser's memory. An average site has 22 kB. */
const MAX_SITE_BYTE_COUNT = 8_000_000;

/** Namespace prefixes vary between publications. */
function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** `path` holds the local names from the site's child element down to the current one. */
function applyOpeningTag(
  site: SiteFields,
  path: string[],
  { attributes }: SaxesTagPlain,
): void {
  if (path.at(-1) === 'connector') {
    site.connectors.push({});
  } else if (path.length === 1 && path[0] === 'operatingHours') {
    site.isAlwaysOpen = Object.values(attributes).some(
      value => getLocalName(value) === 'OpenAllHours',
    );
  }
}

function applyLocationText(
  site: SiteFields,
  path: string[],
  text: string,
): void {
  const name = path.at(-1);
  if (
    name === 'latitude' ||
    name === 'longitude' ||
    name === 'postcode' ||
    name === 'countryCode'
  ) {
    site[name] ??= text;
  } else if (name === 'value' && path.includes('city')) {
    site.city ??= text;
  } else if (name === 'value' && path.includes('addressLine')) {
    site.street ??= text;
  }
}

function applyText(site: SiteFields, path: string[], text: string): void {
  const name = path.at(-1);
  const connector = site.connectors.at(-1);
  if (path[0] === 'locationReference') {
    applyLocationText(site, path, text);
  } else if (path[0] === 'name' && name === 'value') {
    site.name ??= text;
  } else if (path[0] === 'operator' && path[1] === 'name' && name === 'value') {
    site.operator ??= text;
  } else if (path[0] === 'operator' && name === 'telephoneNumber') {
    site.telephoneNumber ??= text;
  } else if (
    connector &&
    (name === 'connectorType' || name === 'maxPowerAtSocket')
  ) {
    connector[name] = text;
  }
}

/** Streams the sites of a DATEX II document. Throws if the document is malformed or truncated. */
export async function* readSites(
  body: AsyncIterable<Uint8Array>,
): AsyncIterable<SiteFields> {
  const parser = new SaxesParser();
  const decoder = new TextDecoder();
  const completedSites: SiteFields[] = [];
  const path: string[] = [];
  let site: SiteFields | null = null;
  let text = '';

  parser.on('opentag', tag => {
    text = '';
    if (site) {
      path.push(getLocalName(tag.name));
      applyOpeningTag(site, path, tag);
    } else if (getLocalName(tag.name) === SITE_ELEMENT_NAME) {
      site = { id: tag.attributes.id, isAlwaysOpen: false, connectors: [] };
    }
  });
  parser.on('text', fragment => (text += fragment));
  parser.on('cdata', fragment => (text += fragment));
  parser.on('closetag', () => {
    if (site && path.length > 0) {
      applyText(site, path, text);
      path.pop();
    } else if (site) {
      // A V8 substring retains its whole chunk. The clone has its own strings, so the chunk is freed.
      completedSites.push(structuredClone(site));
      site = null;
    }
  });

  let pendingByteCount = 0;
  for await (const chunk of body) {
    parser.write(decoder.decode(chunk, { stream: true }));
    pendingByteCount =
      completedSites.length > 0 ? 0 : pendingByteCount + chunk.length;
    if (pendingByteCount > MAX_SITE_BYTE_COUNT) {
      throw new RangeError(
        `no ${SITE_ELEMENT_NAME} element ends within ${MAX_SITE_BYTE_COUNT} bytes`,
      );
    }
    yield* completedSites.splice(0);
  }
  parser.close();
}
