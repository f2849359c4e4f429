import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import type { HelpLine } from '@/domain/helpLines';
import { getSpokenPhone } from '@/domain/phone';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { PastelName } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

const APPEARANCES: Record<HelpLine['key'], { icon: IconName; pastel?: PastelName }> = {
  emergency: { icon: 'ambulance' },
  crisis: { icon: 'heart-outline', pastel: 'pink' },
  veterans: { icon: 'medal-outline', pastel: 'green' },
  nc211: { icon: 'home-outline', pastel: 'peach' },
  warmline: { icon: 'forum-outline', pastel: 'teal' },
  domesticViolence: { icon: 'shield-outline', pastel: 'lavender' },
};

export function HelpLineCard({ line }: { line: HelpLine }): ReactElement {
  const { t } = useTranslation('help');
  const { colors, pastels } = useAppTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const links = useOpenLink();
  const { key, phone, textNumber } = line;
  const { icon, pastel } = APPEARANCES[key];
  const name = t(`lines.${key}.name`);
  const isEmergency = key === 'emergency';
  return (
    <Card style={[styles.card, isEmergency && styles.emergencyCard]}>
      <View style={styles.row}>
        {!isLargeText && (
          <IconTile
            icon={icon}
            colors={pastel ? pastels[pastel] : { tint: colors.surface, ink: colors.error }}
          />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" isHeading>
            {name}
          </Text>
          <Text variant="secondary">{t(`lines.${key}.description`)}</Text>
        </View>
      </View>
      <WrapRow>
        <Button
          variant={isEmergency ? 'danger' : 'tonal'}
          icon="phone"
          label={t('call', { phone })}
          aria-label={t('callLabel', { phone, name })}
          accessibilityHint={getSpokenPhone(phone)}
          onPress={() => links.call(phone)}
          style={styles.button}
        />
        {textNumber && (
          <Button
            variant="tonal"
            icon="message-text"
            label={t('text', { phone: textNumber })}
            aria-label={t('textLabel', { phone: textNumber, name })}
            accessibilityHint={getSpokenPhone(textNumber)}
            onPress={() => links.text(textNumber)}
            style={styles.button}
          />
        )}
      </WrapRow>
    </Card>
  );
}
