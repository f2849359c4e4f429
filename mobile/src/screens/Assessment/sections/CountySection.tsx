import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { County } from '@/api/generated/schema';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { OptionGrid } from '@/components/OptionGrid';
import { CountyPickerSheet } from '@/components/CountyPickerSheet';
import { PickerRow } from '@/components/PickerRow';
import { Text } from '@/components/Text';
import { useDeviceCounty } from '@/hooks/useDeviceCounty';

import { CountyMap } from '../CountyMap';
import { useFormState } from '../FormContext';
import { Question } from '../Question';
import { useStyles } from '../styles';

const LOCATION_ERROR_STATUSES = ['denied', 'timedOut', 'outside'] as const;

export function CountySection(): ReactElement {
  const { t } = useTranslation(['assessment', 'common', 'location']);
  const styles = useStyles();
  const { answers, pronoun, errorMessages, updateAnswers } = useFormState();
  const { state, locate } = useDeviceCounty();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [isLocationErrorVisible, setIsLocationErrorVisible] = useState(false);
  const { county } = answers;
  const locationErrorStatus = LOCATION_ERROR_STATUSES.find((status) => status === state.status);

  // A late position must not replace a county that the user has since chosen or moved past.
  const shouldApplyLocation = useRef(false);
  useEffect(() => () => void (shouldApplyLocation.current = false), []);

  function selectCounty(selectedCounty: County): void {
    shouldApplyLocation.current = false;
    setIsLocationErrorVisible(false);
    updateAnswers({ county: selectedCounty });
  }

  async function selectDeviceCounty(): Promise<void> {
    shouldApplyLocation.current = true;
    setIsLocationErrorVisible(true);
    const result = await locate();
    if (shouldApplyLocation.current && result.status === 'found') selectCounty(result.county);
  }

  return (
    <>
      <Question variant="title" title={t(`county.title.${pronoun}`)} hint={t('county.hint')} />
      <Question field="county">
        <PickerRow
          label={t('common:county.label')}
          icon="map-marker-outline"
          value={county && t('common:county.name', { county })}
          error={errorMessages.county}
          onPress={() => setIsPickerVisible(true)}
        />
      </Question>
      <View style={styles.stack}>
        <Button
          variant="tonal"
          icon="crosshairs-gps"
          label={t('location:useMyLocation')}
          isBusy={state.status === 'locating'}
          onPress={() => void selectDeviceCounty()}
        />
        {state.status === 'found' && state.county === county && (
          <Banner tone="success" message={t('county.found', { county })} />
        )}
        {locationErrorStatus && isLocationErrorVisible && (
          <Banner
            tone="warning"
            message={t(`location:${locationErrorStatus}`)}
            action={{ label: t('common:county.title'), onPress: () => setIsPickerVisible(true) }}
          />
        )}
        {state.status === 'uncertain' && (
          <>
            <Banner message={t('county.uncertain')} />
            <OptionGrid role="radiogroup" label={t('county.nearbyCounties')}>
              {state.counties.map((candidate) => (
                <ChoiceChip
                  key={candidate}
                  label={t('common:county.name', { county: candidate })}
                  isSelected={candidate === county}
                  onPress={() => selectCounty(candidate)}
                  style={styles.option}
                />
              ))}
            </OptionGrid>
          </>
        )}
        <Text variant="secondary" align="center">
          {t('county.privacy')}
        </Text>
      </View>
      <CountyMap county={county} />
      <CountyPickerSheet
        isVisible={isPickerVisible}
        value={county}
        onSelect={selectCounty}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
