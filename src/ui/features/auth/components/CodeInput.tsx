import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '@domain/generated/catalog';
import { Column, Row, Text } from '@ui/shared/components';
import { createThemedStyles, radius, sizes, useTheme } from '@ui/shared/theme';

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

/** One invisible input lies over the digit boxes, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ label, code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: LIMITS.signIn.codeLength }, (_, index) => (
          <Column
            key={index}
            fill
            align="center"
            justify="center"
            style={[styles.digit, index === code.length && styles.nextDigit, isInvalid && styles.invalid]}
          >
            {index === code.length ? <View style={styles.caret} /> : <Text variant="screenTitle">{code[index]}</Text>}
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={onChange}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  digit: {
    minHeight: 64,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  nextDigit: { borderWidth: 2, borderColor: colors.primary },
  caret: { width: 2, height: 28, borderRadius: radius.bar, backgroundColor: colors.text },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
