import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { SIZES } from '../../theme/tokens';
import { TextField } from './TextField';

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <TextInput.Icon
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isRevealed ? 'common.hideCharacters' : 'common.showCharacters')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
