import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countIdFor, MAX_COUNT_NAME_LENGTH } from '../../../core/countName.js';
import Facts from '../../components/display/Facts';
import Dropdown from '../../components/forms/Dropdown';
import Field from '../../components/forms/Field';
import { useEvents, useReference } from '../../store';
import { formatDateTime, joinParts } from '../../utils/format';
import useQuery from '../page/useQuery';

const [NEW, NAMED, ALL] = ['new', 'named', 'all'];

const valueOf = ({ id, gtin }) => `${id} ${gtin ?? ALL}`;

// The server knows a named count only by its id: the day, then the name in lower case.
const nameOf = ({ name }) =>
  name.replace(/^\d{4}-\d\d-\d\d (.)/, (_, first) => first.toUpperCase());

/** The counts that can be joined, by value. Offline they are this phone's own. */
function useCounts() {
  const { ownCounts, siteCounts } = useEvents.getState();
  const own = useQuery(ownCounts).data ?? [];
  const atSite = useQuery(siteCounts).data ?? [];
  return new Map(own.concat(atSite).map(count => [valueOf(count), count]));
}

/** Preparation's choice of the count that an inventory is part of, and of what it covers. */
export default function CountChoice({ event, onChange }) {
  const { t } = useTranslation();
  const { countId, countGtin, countName } = event;
  const products = useReference(reference => reference.products);
  const productsByGtin = useReference(reference => reference.productsByGtin);
  const counts = useCounts();
  const [isNaming, setIsNaming] = useState(false);

  const joined = valueOf({ id: countId, gtin: countGtin });
  const hasJoined = !isNaming && counts.has(joined);
  const ownChoice = isNaming || countId ? NAMED : NEW;
  const scopeOf = gtin =>
    gtin ? (productsByGtin.get(gtin)?.name ?? gtin) : t('count.everything');

  function choose(value) {
    const count = counts.get(value);
    setIsNaming(value === NAMED);
    onChange({
      countId: count?.id ?? null,
      countName: count ? nameOf(count) : null,
      ...(count && { countGtin: count.gtin }),
    });
  }

  function rename(name) {
    setIsNaming(true);
    onChange({ countId: countIdFor(name, event.createdAt), countName: name });
  }

  return (
    <>
      <Dropdown
        label={t('count.label')}
        items={[
          { value: NEW, label: t('count.new'), pinned: true },
          ...Array.from(counts, ([value, count]) => ({
            value,
            label: nameOf(count),
            detail: joinParts(
              scopeOf(count.gtin),
              t('code.count', { count: count.codeCount }),
              formatDateTime(t, count.startedAt),
            ),
          })),
          { value: NAMED, label: t('count.named'), pinned: true },
        ]}
        value={hasJoined ? joined : ownChoice}
        onChange={choose}
      />
      {!hasJoined && ownChoice === NAMED && (
        <Field
          autoFocus={isNaming}
          label={t('count.name')}
          hint={t('count.nameHelp')}
          maxLength={MAX_COUNT_NAME_LENGTH}
          value={countName ?? ''}
          onChangeText={rename}
        />
      )}
      {hasJoined ? (
        <Facts
          facts={[
            { label: t('count.covers'), value: scopeOf(countGtin), wide: true },
          ]}
        />
      ) : (
        <Dropdown
          label={t('count.covers')}
          items={[
            { value: ALL, label: t('count.everything'), pinned: true },
            ...products.map(({ gtin, name }) => ({ value: gtin, label: name })),
          ]}
          value={countGtin ?? ALL}
          onChange={gtin => onChange({ countGtin: gtin === ALL ? null : gtin })}
        />
      )}
    </>
  );
}
