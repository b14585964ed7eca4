import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles } from '../../theme';
import { ArrowLeft } from '../../theme/icons';
import IconButton from '../buttons/IconButton';
import Text from '../display/Text';
import Bar from './Bar';

/** The header's slate band. `action` is IconButton props. */
export default function TitleBand({ title, subtitle, onBack, action }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = { color: 'onBand', numberOfLines: 2 };
  return (
    <Bar style={styles.band}>
      <IconButton
        icon={ArrowLeft}
        label={t('common.goBack')}
        color="onBand"
        onPress={onBack}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="title" {...text}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" {...text}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && <IconButton color="onBand" {...action} />}
    </Bar>
  );
}

const useStyles = themedStyles(colors => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    backgroundColor: colors.slate,
  },
  titles: { flex: 1 },
}));
