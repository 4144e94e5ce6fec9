import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ClientField } from '@/components/form/ClientField';
import { FormScreen } from '@/components/form/FormScreen';
import { HeadlineField } from '@/components/form/HeadlineField';
import { TextField } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { DECIMAL_KEYBOARD_TYPE } from '@/components/TextInput';
import { formatMiles } from '@/domain/format';
import { createTripPayload } from '@/domain/ledger/drafts';
import {
  computeTripMiles,
  toTripFormValues,
  toTripPayload,
  tripFormSchema,
  type DistanceMode,
  type TripFormValues,
} from '@/domain/ledger/entryForms';
import { MAX_TRIP_MILES } from '@/domain/ledger/limits';
import {
  findLatestOdometerReading,
  findOneWayMiles,
  listRecentPlaces,
  listRecentPurposes,
} from '@/domain/ledger/recents';
import { useCollection } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { EntryDateField } from './EntryDateField';
import { TripDeductionCard } from './TripDeductionCard';
import { useEntryForm } from './useEntryForm';

const DISTANCE_MODES: { value: DistanceMode; label: string }[] = [
  { value: 'oneWay', label: 'One way' },
  { value: 'roundTrip', label: 'Round trip' },
  { value: 'odometer', label: 'Odometer' },
];

function DistanceFields({ miles }: { miles: number | null }): ReactElement {
  const { values, initialValues, setFieldValue } = useFormikContext<TripFormValues>();
  const trips = useCollection('trips');
  const knownMiles = values.distance ? null : findOneWayMiles(trips, values.fromLabel, values.toLabel);
  const latestReading = findLatestOdometerReading(trips);
  const isOdometer = values.mode === 'odometer';
  return (
    <>
      {isOdometer ? (
        <Text
          variant="amount"
          color={miles ? 'text' : 'textSecondary'}
          align="center"
          style={styles.odometerMiles}
        >
          {formatMiles(miles ?? 0)}
          <Text variant="subtitle" color="textSecondary">
            {' mi'}
          </Text>
        </Text>
      ) : (
        <HeadlineField
          name="distance"
          label="Miles"
          suffix={values.mode === 'roundTrip' ? 'mi each way' : 'mi'}
          autoFocus={!initialValues.distance}
        >
          {values.mode === 'roundTrip' && miles !== null && (
            <Badge tone="primary" icon="repeat" label={`${formatMiles(miles)} miles in all`} />
          )}
          {knownMiles !== null && (
            <Chip
              label={`Use ${formatMiles(knownMiles)} mi, like last time`}
              isLink
              onPress={() => setFieldValue('distance', String(knownMiles))}
            />
          )}
        </HeadlineField>
      )}
      <SegmentedControl
        options={DISTANCE_MODES}
        value={values.mode}
        onChange={(mode) => setFieldValue('mode', mode)}
      />
      {isOdometer && (
        <ListCard>
          <TextField
            name="odometerStart"
            label="Start reading"
            placeholder="0"
            keyboardType={DECIMAL_KEYBOARD_TYPE}
            hasWideLabel
            suggestions={latestReading === null ? [] : [String(latestReading)]}
          />
          <TextField
            name="odometerEnd"
            label="End reading"
            placeholder="0"
            keyboardType={DECIMAL_KEYBOARD_TYPE}
            hasWideLabel
          />
        </ListCard>
      )}
    </>
  );
}

function TripFields(): ReactElement {
  const { values, setValues } = useFormikContext<TripFormValues>();
  const trips = useCollection('trips');
  const places = listRecentPlaces(trips);
  const computedMiles = computeTripMiles(values);
  const miles = computedMiles !== null && computedMiles <= MAX_TRIP_MILES ? computedMiles : null;
  return (
    <>
      <DistanceFields miles={miles} />
      <View>
        <ListCard>
          <View style={styles.routeFields}>
            <TextField
              name="fromLabel"
              label="From"
              placeholder="Start"
              autoCapitalize="words"
              suggestions={places}
            />
            <TextField
              name="toLabel"
              label="To"
              placeholder="Destination"
              autoCapitalize="words"
              suggestions={places}
            />
          </View>
        </ListCard>
        <View style={styles.swap}>
          <IconButton
            icon="swap-vertical"
            label="Swap start and destination"
            variant="tinted"
            onPress={() => setValues({ ...values, fromLabel: values.toLabel, toLabel: values.fromLabel })}
          />
        </View>
      </View>
      <ListCard>
        <EntryDateField />
        <TextField
          name="purpose"
          label="Purpose"
          placeholder="Why did you drive?"
          suggestions={listRecentPurposes(trips)}
        />
        <ClientField />
      </ListCard>
      <TripDeductionCard trip={{ date: values.date, miles: miles ?? 0 }} />
    </>
  );
}

export function TripFormScreen(): ReactElement {
  const { payload, screenProps } = useEntryForm({
    kind: 'trip',
    createPayload: createTripPayload,
    toPayload: toTripPayload,
  });
  return (
    <FormScreen {...screenProps} initialValues={toTripFormValues(payload)} schema={tripFormSchema}>
      <TripFields />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  odometerMiles: { paddingVertical: 9 },
  routeFields: { marginRight: 48 },
  swap: { position: 'absolute', top: 0, bottom: 0, right: SPACING.md, justifyContent: 'center' },
});
