import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import ActionButton from '@/components/buttons/ActionButton';
import ButtonRow from '@/components/buttons/ButtonRow';
import Banner from '@/components/feedback/Banner';
import FormText from '@/components/inputs/FormText';
import Labelled from '@/components/inputs/Labelled';
import SearchBox from '@/components/inputs/SearchBox';
import { useAction } from '@/hooks/useAction';
import { useLocationMatches } from '@/hooks/useLocationMatches';
import type { Point } from '@/interfaces/geoInterfaces';
import type { LocationDraft, LocationPin } from '@/services/forms/locationForm';
import { locateMe } from '@/services/positionService';
import { findTownInAddress } from '@/services/townService';
import { t } from '@/translations/i18n';

import ChosenPin from './ChosenPin';
import LocationMatchList from './LocationMatchList';
import PointPicker from './PointPicker';

type Form = { location: LocationDraft };

/** The form's `location`: by search, by map pick or by current position, with its address. */
const LocationField = () => {
  const { setValue, watch, getValues, clearErrors } = useFormContext<Form>();
  const {
    field: { ref, value: search, onChange },
    fieldState,
  } = useController<Form, 'location.search'>({ name: 'location.search' });
  const [pin, address] = watch(['location.pin', 'location.address']);
  const matches = useLocationMatches(search);
  const [picker, setPicker] = useState<{ start: Point | null } | null>(null);
  // The address as it was when its pin moved. Editing it settles the doubt.
  const [doubtedAddress, setDoubtedAddress] = useState('');

  const setAddress = (text: string): void =>
    setValue('location.address', text, { shouldDirty: true });

  const setPin = (next: LocationPin | null, nextAddress?: string | null): void => {
    const { location } = getValues();
    const isAddressOfOldPin = location.pin !== null && typeof nextAddress !== 'string';
    setDoubtedAddress(isAddressOfOldPin ? location.address : '');
    if (typeof nextAddress === 'string') setAddress(nextAddress);
    setValue('location.pin', next && { lat: next.lat, lon: next.lon, source: next.source }, {
      shouldDirty: true,
    });
    onChange('');
    clearErrors('location');
  };

  const takePosition = useAction(async () => setPin({ ...(await locateMe()), source: 'gps' }));

  const isStreetAddress =
    search.trim() !== '' && !matches.point && !matches.problem && !matches.towns.length;

  // A town's centre is only where the picker opens: the user says where the street is.
  const pickOnMap = useAction(async () => {
    const town = isStreetAddress ? await findTownInAddress(search) : matches.towns[0];
    setPicker({ start: matches.point ?? town ?? pin });
  });

  const pick = (point: Point): void => {
    setPicker(null);
    setPin({ ...point, source: 'mapPick' }, isStreetAddress ? search.trim() : undefined);
  };

  return (
    <View className="gap-2">
      <Labelled label={t('location.title')} error={matches.problem ?? fieldState.error?.message}>
        <SearchBox
          ref={ref}
          label={t('location.title')}
          placeholder={t('location.hint')}
          value={search}
          onChangeText={onChange}
          onSubmitEditing={() => isStreetAddress && !matches.addresses.length && pickOnMap.run()}
        />
      </Labelled>
      <LocationMatchList matches={matches} onChoose={(spot) => setPin(spot, spot.address)} />
      {isStreetAddress && matches.isAddressSearchDown && (
        <Banner icon="cloud-off-outline" message={t('search.addressesDown')} />
      )}
      {pin && <ChosenPin pin={pin} onRemove={() => setPin(null, '')} />}
      <ButtonRow>
        <ActionButton
          className="max-w-full grow"
          icon="map-marker-plus-outline"
          label={t(isStreetAddress ? 'location.keepAsAddress' : 'location.pickOnMap')}
          onPress={pickOnMap.run}
        />
        <ActionButton
          className="grow"
          icon="crosshairs-gps"
          label={t('location.current')}
          isBusy={takePosition.isRunning}
          onPress={takePosition.run}
        />
      </ButtonRow>
      {pin && <FormText name="location.address" label={t('location.address')} />}
      {address !== '' && address === doubtedAddress && (
        <Banner
          message={t('location.moved')}
          action={{ label: t('location.clearAddress'), onPress: () => setAddress('') }}
        />
      )}
      {picker && <PointPicker start={picker.start} onPick={pick} onClose={() => setPicker(null)} />}
    </View>
  );
};

export default LocationField;
