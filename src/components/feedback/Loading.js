import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useColors } from '../../theme';
import Text from '../display/Text';

export default function Loading({ label }) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = label ?? t('common.loading');
  return (
    <View style={styles.loading}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={text}
      />
      <Text variant="small" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  text: { textAlign: 'center' },
});
