import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LocateButton } from '../../components/areas/LocateButton';
import {
  AppText,
  Badge,
  Card,
  Column,
  Notice,
  Row,
} from '../../components/common';
import type { PositionReport } from './usePositionReport';

export function PositionCard({
  report,
}: {
  report: PositionReport;
}): ReactElement {
  const { t } = useTranslation();
  const { isApproximate, isStale, municipality } = report;
  return (
    <Card>
      {isStale && (
        <Notice
          tone="yellow"
          icon="history"
          message={t('emergency.position.stale')}
        />
      )}
      {isApproximate && (
        <Notice
          tone="yellow"
          icon="location-searching"
          message={t('emergency.position.approximate')}
        />
      )}
      <Coordinate
        label={t('emergency.position.latitude')}
        value={report.latitude}
      />
      <Coordinate
        label={t('emergency.position.longitude')}
        value={report.longitude}
      />
      <Field label={t('emergency.position.municipality')}>
        <AppText variant={municipality ? 'section' : 'body'}>
          {municipality ?? t('emergency.position.municipalityUnknown')}
        </AppText>
      </Field>
      <Row gap="sm" isWrapping>
        <Badge
          icon="my-location"
          tone={isApproximate ? 'yellow' : 'neutral'}
          label={report.accuracy}
        />
        <Badge
          icon="schedule"
          tone={isStale ? 'yellow' : 'neutral'}
          label={report.age}
        />
      </Row>
      {(isStale || isApproximate) && (
        <LocateButton label={t('emergency.position.update')} />
      )}
    </Card>
  );
}

function Field({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column accessible>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      {children}
    </Column>
  );
}

function Coordinate({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Field label={label}>
      <AppText selectable variant="display" style={styles.coordinate}>
        {value}
      </AppText>
    </Field>
  );
}

const styles = StyleSheet.create({
  coordinate: { fontVariant: ['tabular-nums'] },
});
