import { useContext, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createThemedStyles, getMaxFontScale, radius, sizes, spacing, typography, useTheme } from '../theme';
import { Icon } from './Icon';
import { IsInsideSheetContext } from './Sheet';
import { Row } from './Stack';

export interface TextBoxProps extends TextInputProps {
  label: string;
  icon?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  icon,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInsideSheetContext) ? (BottomSheetTextInput as ComponentType<TextInputProps>) : TextInput;
  return (
    <Row style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon path={icon} size={20} color="textSecondary" />}
      <Input
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={getMaxFontScale('input')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[styles.input, icon !== undefined && styles.afterIcon, props.multiline && styles.multiline, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  afterIcon: { paddingLeft: spacing.sm },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
