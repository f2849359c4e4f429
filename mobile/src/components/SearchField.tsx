import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({ label, placeholder, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[fieldStyles.input, styles.input]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('field.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  box: { minHeight: sizes.touchTarget + 2, paddingLeft: spacing.lg, borderRadius: radii.pill },
  input: { paddingHorizontal: spacing.sm },
}));
