import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { County } from '@/api/generated/schema';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { CountyPickerSheet } from '@/components/CountyPickerSheet';
import { PickerRow } from '@/components/PickerRow';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { useDeviceCounty } from '@/hooks/useDeviceCounty';

import { useFormState } from '../FormContext';
import { Question } from '../Question';
import { useStyles } from '../styles';

export function CountySection(): ReactElement {
  const { t } = useTranslation(['assessment', 'common', 'location']);
  const styles = useStyles();
  const { answers, pronoun, errorMessages, updateAnswers } = useFormState();
  const { state, locate } = useDeviceCounty();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { county } = answers;

  // A late position must not replace a county that the user has since chosen or moved past.
  const shouldApplyLocation = useRef(false);
  useEffect(() => () => void (shouldApplyLocation.current = false), []);

  function selectCounty(selectedCounty: County): void {
    shouldApplyLocation.current = false;
    updateAnswers({ county: selectedCounty });
  }

  async function selectDeviceCounty(): Promise<void> {
    shouldApplyLocation.current = true;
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
        {(state.status === 'denied' ||
          state.status === 'timedOut' ||
          state.status === 'outside') && (
          <Banner tone="warning" message={t(`location:${state.status}`)} />
        )}
        {state.status === 'uncertain' && (
          <>
            <Banner message={t('county.uncertain')} />
            <WrapRow role="radiogroup" aria-label={t('county.nearbyCounties')}>
              {state.counties.map((candidate) => (
                <ChoiceChip
                  key={candidate}
                  label={t('common:county.name', { county: candidate })}
                  isSelected={candidate === county}
                  onPress={() => selectCounty(candidate)}
                  style={styles.chip}
                />
              ))}
            </WrapRow>
          </>
        )}
        <Text variant="secondary" align="center">
          {t('county.privacy')}
        </Text>
      </View>
      <CountyPickerSheet
        isVisible={isPickerVisible}
        value={county}
        onSelect={selectCounty}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
