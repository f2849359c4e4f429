import { type ReactElement, type Ref, use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewInstance,
} from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { IconButton } from './IconButton';
import { RevealFieldContext } from './KeyboardAwareScrollView';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  labelVariant,
  hint,
  error,
  isPassword = false,
  hasCounter = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const revealField = use(RevealFieldContext);
  const fieldRef = useRef<ViewInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { value, maxLength, multiline, editable } = inputProps;
  const counter = hasCounter ? t('field.counter', { length: value.length, maxLength }) : undefined;
  return (
    <Field
      ref={fieldRef}
      label={label}
      labelVariant={labelVariant}
      hint={hint}
      error={error}
      counter={counter}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
          editable === false && fieldStyles.disabled,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            revealField(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            revealField(null);
            onBlur?.(event);
          }}
          onContentSizeChange={() => {
            if (multiline && isFocused) revealField(fieldRef.current);
          }}
          style={[fieldStyles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ typography }) => ({
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
