/** Builders for the documents that Overpass and MOBI.E send. */
import {
  createOverpassQuery,
  OSM_DATASET_IDS,
  type OsmDatasetId,
} from '../src/feeds/osm/osmDatasets';

export interface OverpassElement {
  type: 'node' | 'way' | 'relation';
  id: number;
  lat?: number;
  lon?: number;
  center?: { lat: number; lon: number };
  tags?: Record<string, string | undefined>;
}

export function buildOsmNode(
  tags: OverpassElement['tags'],
  overrides: Partial<OverpassElement> = {},
): OverpassElement {
  return { type: 'node', id: 1, lat: 40.21, lon: -8.42, tags, ...overrides };
}

export function buildOverpassBody(
  elements: unknown[],
  remark?: string,
): string {
  return JSON.stringify({
    version: 0.6,
    generator: 'Overpass API',
    elements,
    remark,
  });
}

export function getRequestedDatasetId(
  formFields: URLSearchParams,
): OsmDatasetId {
  const query = formFields.get('data');
  const datasetId = OSM_DATASET_IDS.find(
    id => createOverpassQuery(id) === query,
  );
  if (!datasetId) {
    throw new RangeError(
      `form field "data" matches no dataset, received "${query}"`,
    );
  }
  return datasetId;
}

export interface ChargingSite {
  id: string;
  name: string;
  lat: number | string;
  lon: number | string;
  street: string;
  postcode: string;
  city: string;
  operator: string;
  phone: string;
  isAlwaysOpen: boolean;
  connectors: [type: string, powerWatts: number][];
  /** A real site lists dozens for each connector, which makes up most of the document. */
  paymentBrandCount: number;
}

const DEFAULT_SITE: ChargingSite = {
  id: 'CBR-00001',
  name: 'CBR-00001',
  lat: 40.21,
  lon: -8.42,
  street: 'Rua da Sofia 10',
  postcode: '3000-389',
  city: 'Coimbra',
  operator: 'Carga Atlântica',
  phone: '239000000',
  isAlwaysOpen: true,
  connectors: [['iec62196T2', 22_000]],
  paymentBrandCount: 1,
};

function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

function buildTextElement(elementName: string, text: string): string {
  const valueXml = `<value lang="pt-pt">${escapeXml(text)}</value>`;
  return `<${elementName}><values>${valueXml}</values></${elementName}>`;
}

const PAYMENT_BRAND_XML = `
        <ns5:brandsAcceptedText>
            <ns5:brandsAccepted>MOB</ns5:brandsAccepted>
        </ns5:brandsAcceptedText>`;

function buildSiteXml(site: ChargingSite): string {
  const brandsXml = PAYMENT_BRAND_XML.repeat(site.paymentBrandCount);
  const refillPoints = site.connectors.map(
    ([type, powerWatts]) => `
    <ns6:refillPoint xsi:type="ns6:ElectricChargingPoint" id="1">
      <ns5:rates><ns5:paymentMethod>${brandsXml}</ns5:paymentMethod></ns5:rates>
      <ns6:connector>
        <ns6:connectorType>${type}</ns6:connectorType>
        <ns6:maxPowerAtSocket>${powerWatts.toFixed(1)}</ns6:maxPowerAtSocket>
      </ns6:connector>
    </ns6:refillPoint>`,
  );
  const hoursType = site.isAlwaysOpen
    ? 'OpenAllHours'
    : 'OperatingHoursSpecification';
  const streetXml = buildTextElement('ns4:text', site.street);
  const phone = escapeXml(site.phone);
  return `
<ns6:energyInfrastructureSite id="${escapeXml(site.id)}" version="1">
  ${buildTextElement('ns5:name', site.name)}
  <ns5:operatingHours xsi:type="ns5:${hoursType}"/>
  <ns5:locationReference xsi:type="ns3:PointLocation">
    <ns3:_locationReferenceExtension><ns3:facilityLocation><ns4:address>
      <ns4:postcode>${site.postcode}</ns4:postcode>
      ${buildTextElement('ns4:city', site.city)}
      <ns4:countryCode>PT</ns4:countryCode>
      <ns4:addressLine order="0">${streetXml}</ns4:addressLine>
    </ns4:address></ns3:facilityLocation></ns3:_locationReferenceExtension>
    <ns3:pointByCoordinates><ns3:pointCoordinates>
      <ns3:latitude>${site.lat}</ns3:latitude>
      <ns3:longitude>${site.lon}</ns3:longitude>
    </ns3:pointCoordinates></ns3:pointByCoordinates>
  </ns5:locationReference>
  <ns5:operator xsi:type="ns5:OrganisationSpecification">
    ${buildTextElement('ns5:name', site.operator)}
    <ns5:organisationUnit><ns5:contactInformation>
      <ns5:telephoneNumber>${phone}</ns5:telephoneNumber>
    </ns5:contactInformation></ns5:organisationUnit>
  </ns5:operator>
  <ns6:energyInfrastructureStation>${refillPoints.join('')}
  </ns6:energyInfrastructureStation>
</ns6:energyInfrastructureSite>`;
}

/** Yields a DATEX II document in parts, so that a large one need not be held in memory. */
export function* generateMobieXml(
  sites: Partial<ChargingSite>[],
): Iterable<string> {
  yield `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<ns7:payload xmlns="http://datex2.eu/schema/3/common"
  xmlns:ns3="http://datex2.eu/schema/3/locationReferencing"
  xmlns:ns4="http://datex2.eu/schema/3/locationExtension"
  xmlns:ns5="http://datex2.eu/schema/3/facilities"
  xmlns:ns6="http://datex2.eu/schema/3/energyInfrastructure"
  xmlns:ns7="http://datex2.eu/schema/3/d2Payload"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
<ns6:energyInfrastructureTable id="1" version="1">`;
  for (const site of sites) {
    yield buildSiteXml({ ...DEFAULT_SITE, ...site });
  }
  yield '</ns6:energyInfrastructureTable></ns7:payload>';
}

export function buildMobieBody(sites: Partial<ChargingSite>[]): string {
  return [...generateMobieXml(sites)].join('');
}
