import type { Layer } from '@farol/app/src/screens/riskMap/layers';
import type { ScreenState, StepContext } from './screenState';

async function openMap({ app, page, t }: StepContext): Promise<void> {
  await app.pressElement(t('tabs.RiskMap'), 'tab');
  await page.getByTestId('map-polygons').waitFor();
}

async function openLayerList(
  { app, page, t }: StepContext,
  layer: Layer,
): Promise<void> {
  await app.pressElement(t('tabs.RiskMap'), 'tab');
  await app.pressElement(t('maps.showList'));
  await app.pressElement(t(`maps.layer.${layer}`), 'radio');
  await app.waitForText(t(`maps.description.${layer}`));
  await page
    .getByText(t('maps.list.loading'), { exact: true })
    .waitFor({ state: 'detached' });
}

export const MAP_STATES = {
  'Map, warnings': { runSteps: openMap },
  'Map, fire risk': {
    controls: { scenario: 'wildfire' },
    async runSteps(context) {
      await openMap(context);
      await context.app.pressElement(
        context.t('maps.layer.fireRisks'),
        'checkbox',
      );
    },
  },
  'Map, legend': {
    async runSteps(context) {
      const { app, t } = context;
      await openMap(context);
      await app.pressElement(t('maps.legend.title'));
      await app.waitForText(t('maps.layer.boundaries'));
    },
  },
  'Map, region sheet': {
    async runSteps(context) {
      const { app, t } = context;
      await openMap(context);
      await app.pressElement(t('maps.goToRegion'));
      await app.waitForText(t('areas.region.azores'));
    },
  },
  'Map, unavailable layers': {
    controls: { apiFault: 'unavailable' },
    async runSteps({ app, t }) {
      await app.pressElement(t('tabs.RiskMap'), 'tab');
      await app.waitForText(t('maps.layer.boundaries'));
    },
  },
  'Map, offline': {
    launchOptions: { isOnline: false },
    async runSteps({ app, t }) {
      await app.pressElement(t('tabs.RiskMap'), 'tab');
      await app.waitForText(t('maps.list.unavailable'));
    },
  },
  'Map list, warnings': {
    runSteps: context => openLayerList(context, 'warnings'),
  },
  'Map list, fire risk': {
    controls: { scenario: 'wildfire' },
    runSteps: context => openLayerList(context, 'fireRisks'),
  },
  'Map list, incidents': {
    controls: { scenario: 'wildfire' },
    runSteps: context => openLayerList(context, 'incidents'),
  },
  'Map list, hotspots': {
    controls: { scenario: 'wildfire' },
    runSteps: context => openLayerList(context, 'hotspots'),
  },
  'Map list, earthquakes': {
    runSteps: context => openLayerList(context, 'earthquakes'),
  },
  'Map list, area sheet': {
    async runSteps(context) {
      const { app, t } = context;
      await openLayerList(context, 'fireRisks');
      await app.enterText('Montemor-o-Velho');
      await app.pressButtonContaining('Montemor-o-Velho');
      await app.waitForText(t('wildfire.risk.showRules'));
    },
  },
} satisfies Record<string, ScreenState>;
