import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { holdsWordsOf } from '../../../core/folded.js';
import { partsOf } from '../../../core/index.js';
import Text from '../../components/display/Text';
import CheckRow from '../../components/forms/CheckRow';
import Input from '../../components/forms/Input';
import { useReference } from '../../store';
import { Search } from '../../theme/icons';
import CodeSummary from '../codes/CodeSummary';
import Question from '../page/Question';

// A dialog draws all its rows at once.
const MOST_ROWS = 60;

/** Asks which of a container's contents did not come. A search reaches any depth. */
export default function MissingQuestion({ announced, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { children, descendants, passedOver } = announced;
  const productsByGtin = useReference(reference => reference.productsByGtin);
  const [ticked, setTicked] = useState([]);
  const [search, setSearch] = useState('');
  const found = search
    ? descendants.filter(holdsWordsOf(search))
    : Array.from(new Set([...passedOver, ...children, ...ticked]));
  return (
    <Question
      tone="warning"
      title={t('delivery.whichMissing')}
      confirm={{
        label:
          ticked.length > 0
            ? t('delivery.leaveOut', { count: ticked.length })
            : t('delivery.leaveOutNone'),
        disabled: ticked.length === 0,
        onPress: () => onConfirm(ticked),
      }}
      onCancel={onCancel}
    >
      <Text variant="small">{t('delivery.whichMissingHelp')}</Text>
      <Input
        icon={Search}
        label={t('delivery.searchInside')}
        placeholder={t('delivery.searchInside')}
        value={search}
        onChangeText={setSearch}
      />
      {found.slice(0, MOST_ROWS).map(key => (
        <CheckRow
          key={key}
          checked={ticked.includes(key)}
          onChange={checked =>
            setTicked(
              checked
                ? [...ticked, key]
                : ticked.filter(other => other !== key),
            )
          }
        >
          <CodeSummary
            code={{ key, level: announced.levelOf(key) }}
            productName={productsByGtin.get(partsOf(key).gtin)?.name}
          />
        </CheckRow>
      ))}
      {found.length > MOST_ROWS && (
        <Text variant="label" color="textMuted">
          {t('delivery.searchForMore', { count: found.length - MOST_ROWS })}
        </Text>
      )}
      {found.length === 0 && (
        <Text color="textMuted">{t('common.noMatches')}</Text>
      )}
    </Question>
  );
}
