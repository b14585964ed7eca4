import { useTranslation } from 'react-i18next';
import List from '../../components/layout/List';
import { useDraft } from '../../store';
import OffList from '../picking/OffList';
import { pickSection } from '../picking/pickSection';
import ScannedRow from './ScannedRow';

/** The picking list's lines, then the last scan, which is the one that a mistake undoes. */
export default function ExpectedList() {
  const { t } = useTranslation();
  const picking = useDraft(draft => draft.picking);
  const newest = useDraft(draft => draft.rows[0]);
  return picking ? (
    <List
      sections={[
        pickSection(picking),
        {
          key: 'last',
          title: t('scan.last'),
          data: newest ? [newest] : [],
          renderItem: ({ item }) => <ScannedRow row={item} />,
        },
      ]}
      ListHeaderComponent={
        picking.unlisted + picking.unknown > 0 ? (
          <OffList picking={picking} />
        ) : null
      }
    />
  ) : null;
}
